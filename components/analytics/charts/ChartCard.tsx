import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { InlineMessage } from '@/components/InlineMessage';
import { SectionCard } from '@/components/SectionCard';

interface ChartCardProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  explanation: string;
}

export function ChartCard({ title, subtitle, explanation, children }: ChartCardProps): ReactElement {
  const [isExplained, setIsExplained] = useState(false);
  return (
    <SectionCard
      title={title}
      subtitle={subtitle}
      actions={
        <IconButton
          icon="information-circle-outline"
          label={`How this is counted: ${title}`}
          color={isExplained ? 'primary' : 'muted'}
          aria-expanded={isExplained}
          className="-mr-2"
          onPress={() => setIsExplained(!isExplained)}
        />
      }
    >
      {isExplained && <InlineMessage tone="info" message={explanation} className="mb-3" />}
      {children}
    </SectionCard>
  );
}
