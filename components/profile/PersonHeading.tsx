import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Touchable } from '@/components/Touchable';
import type { WorkerSummary } from '@/domain/api/workers';
import { formatFullName } from '@/domain/rules/names';
import { hasRoleAtLeast } from '@/domain/rules/permissions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';

const ROW_CLASSES = 'max-w-full shrink flex-row items-center gap-3 rounded-chip';

interface PersonHeadingProps {
  person: WorkerSummary;
  /** With a caption, the heading also shows the avatar. */
  caption?: string;
  profileTab?: string;
}

/** Names a person on a card, and links to their profile for viewers who may open it. */
export function PersonHeading({ person, caption, profileTab }: PersonHeadingProps): ReactElement {
  const { role } = useSignedInWorker();
  const { openWorkerProfile } = useAppNavigation();
  const content = (
    <>
      {caption ? <Avatar person={person} size={40} /> : null}
      <View className="shrink">
        <AppText variant="rowTitle">{formatFullName(person)}</AppText>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </View>
    </>
  );
  if (!hasRoleAtLeast(role, 'manager'))
    return <View className={`min-h-target ${ROW_CLASSES}`}>{content}</View>;
  return (
    <Touchable role="link" className={ROW_CLASSES} onPress={() => openWorkerProfile(person.id, profileTab)}>
      {content}
    </Touchable>
  );
}
