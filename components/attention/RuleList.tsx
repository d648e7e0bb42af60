import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { QueryContent } from '@/components/query/QueryContent';
import { Touchable } from '@/components/Touchable';
import { attentionRoutes } from '@/domain/api/attention';
import { ATTENTION_TEXTS, type AttentionRule } from '@/domain/rules/attention';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import { useRefresh } from '@/hooks/useRefresh';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useScrollViewProps } from '@/hooks/useScrollViewProps';
import { formatNumber } from '@/utils/formatNumbers';
import { RuleIcon } from './RuleIcon';

interface RuleListProps {
  openRule: AttentionRule | undefined;
  onOpenRule: (rule: AttentionRule) => void;
}

export function RuleList({ openRule, onOpenRule }: RuleListProps): ReactElement {
  const query = useRouteQuery(attentionRoutes.getAttentionCounts, {});
  const scrollViewProps = useScrollViewProps();
  const { refreshControl } = useRefresh(useRefetchVisibleQueries());
  return (
    <ScrollView {...scrollViewProps} refreshControl={refreshControl} contentContainerClassName="gap-3">
      <QueryContent query={query}>
        {({ rules }) =>
          rules.map(({ rule, count }) => (
            <Touchable
              key={rule}
              selected={rule === openRule}
              onPress={() => onOpenRule(rule)}
              className={`gap-2 rounded-control px-4 py-3.5 web:-outline-offset-2 ${rule === openRule ? 'bg-primary-tint' : 'bg-inset'}`}
            >
              <View className="flex-row flex-wrap items-center gap-x-3">
                <RuleIcon rule={rule} />
                <AppText variant="rowTitle" className="shrink grow basis-[7rem]">
                  {ATTENTION_TEXTS[rule].title}
                </AppText>
                <AppText variant="figure" color={count > 0 ? 'foreground' : 'muted'}>
                  {formatNumber(count)}
                </AppText>
              </View>
              <AppText variant="caption">{ATTENTION_TEXTS[rule].explanation}</AppText>
            </Touchable>
          ))
        }
      </QueryContent>
    </ScrollView>
  );
}
