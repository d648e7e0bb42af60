import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { UnsavedChangesGuard } from '@/components/dialog/UnsavedChangesGuard';
import { Screen } from '@/components/layout/Screen';
import type { Balance } from '@/domain/api/timeOff';
import type { TypedDraft } from '@/domain/rules/requestPreview';
import { useLayout } from '@/hooks/useLayout';
import { RangePicker } from './RangePicker';
import { RequestFields } from './RequestFields';
import { RequestFooter } from './RequestFooter';
import { RequestSummary } from './RequestSummary';
import { TypeField } from './TypeField';
import { useRequestForm } from './useRequestForm';

interface RequestFormProps {
  title: string;
  suggestion: TypedDraft;
  /** The balances of this year and the next. */
  currentBalances: Balance[];
  onClose: () => void;
}

export function RequestForm({ title, suggestion, currentBalances, onClose }: RequestFormProps): ReactElement {
  const layout = useLayout();
  const isWide = layout === 'tabletLandscape';
  const state = useRequestForm(suggestion);
  const { form, range, preview, isSubmitted, setRange } = state;
  const typeId = useWatch({ control: form.control, name: 'typeId' });
  const balances = [...currentBalances, ...state.balances];
  const typeName = balances.find((balance) => balance.typeId === typeId)?.typeName;
  const typeField = <TypeField form={form} balances={balances} />;

  useEffect(() => {
    if (isSubmitted) onClose();
  }, [isSubmitted, onClose]);

  return (
    <Screen title={title} onBack={onClose} footer={<RequestFooter state={state} onCancel={onClose} />}>
      {/* A phone shows the other fields only after scrolling, and the type must not be missed. */}
      {layout === 'phone' && typeField}
      <View className={`gap-4 ${isWide ? 'flex-row' : ''}`}>
        <View className={`gap-4 ${isWide ? 'flex-[2] flex-col-reverse justify-end' : ''}`}>
          <RangePicker range={range} initialDate={suggestion.startDate} onChange={setRange} />
          <RequestSummary typeName={typeName} range={range} preview={preview} />
        </View>
        <View className={isWide ? 'flex-1' : ''}>
          <RequestFields state={state} typeField={layout !== 'phone' && typeField} />
        </View>
      </View>
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty && !isSubmitted} />
    </Screen>
  );
}
