import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import type { PanelHeader } from '@/domain/api/analytics';
import type { PickerProps } from './DialogFilter';
import { ALL_UNITS_LABEL } from './OrgUnitPicker';

interface OrgUnitBreadcrumbsProps extends Pick<PickerProps, 'onChange'> {
  path: PanelHeader['orgUnitPath'];
}

export function OrgUnitBreadcrumbs({ path, onChange }: OrgUnitBreadcrumbsProps): ReactElement {
  const ancestors = [{ id: undefined, name: ALL_UNITS_LABEL }, ...path.slice(0, -1)];
  return (
    <View role="group" aria-label="Org unit path" className="-mt-2 flex-row flex-wrap items-center gap-x-2">
      {ancestors.map(({ id, name }) => (
        <Fragment key={id ?? name}>
          <Button variant="link" label={name} className="max-w-full" onPress={() => onChange(id)} />
          <Icon name="chevron-forward" color="muted" size={14} />
        </Fragment>
      ))}
      <AppText variant="label" className="max-w-full">
        {path.at(-1)?.name}
      </AppText>
    </View>
  );
}
