import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { FONT_CLASSES } from '@/components/AppText';
import { CORNER_RATIOS } from '@/constants/tokens';
import { formatMonogram, type PersonName } from '@/domain/rules/names';
import { pickPastel } from '@/utils/pastels';

const FONT_SIZE_RATIO = 0.36;

export interface Person extends PersonName {
  id: string;
}

interface AvatarProps {
  person: Person;
  size?: number;
  shape?: keyof typeof CORNER_RATIOS;
}

/** Decorative: show the person's name beside it, or label the control that holds it. */
export function Avatar({ person, size = 44, shape = 'square' }: AvatarProps): ReactElement {
  const pastel = pickPastel(person.id);
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * CORNER_RATIOS[shape],
        backgroundColor: pastel.background,
      }}
    >
      <Text
        allowFontScaling={false}
        className={FONT_CLASSES.bold}
        style={{ color: pastel.text, fontSize: Math.round(size * FONT_SIZE_RATIO) }}
      >
        {formatMonogram(person)}
      </Text>
    </View>
  );
}
