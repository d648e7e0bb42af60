import { rawTimeZones } from '@vvo/tzdb';
import deburr from 'lodash/deburr';
import { SUGGESTION_LIMIT, type PickerOption } from '@/components/admin/fields/pickerOptions';
import { formatTimeZone } from '@/utils/formatTimes';

function splitWords(text: string): string[] {
  return deburr(text)
    .toLowerCase()
    .split(/[\s/_,-]+/);
}

// Hermes has no `Intl.supportedValuesOf`.
const TIME_ZONES = [
  { id: 'UTC', subtitle: 'Coordinated Universal Time', aliases: ['GMT'] },
  ...rawTimeZones.map(({ name, countryName, alternativeName, mainCities, group }) => ({
    id: name,
    subtitle: `${countryName} · ${alternativeName}`,
    aliases: [...mainCities, ...group],
  })),
].map(({ id, subtitle, aliases }) => ({
  option: { ...buildTimeZoneOption(id), subtitle },
  words: splitWords([id, subtitle, ...aliases].join(' ')),
}));

export function buildTimeZoneOption(timeZone: string): PickerOption {
  return { id: timeZone, title: formatTimeZone(timeZone) };
}

/** Finds zones by the start of any word of their name, country or main cities. */
export function searchTimeZones(query: string): PickerOption[] {
  const prefixes = splitWords(query);
  return TIME_ZONES.filter(({ words }) =>
    prefixes.every((prefix) => words.some((word) => word.startsWith(prefix))),
  )
    .slice(0, SUGGESTION_LIMIT)
    .map(({ option }) => option);
}
