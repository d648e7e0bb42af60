import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RuleIcon } from '@/components/attention/RuleIcon';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/list/ListRow';
import { QueryContent } from '@/components/query/QueryContent';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonRows } from '@/components/Skeleton';
import { attentionRoutes, type AttentionCounts as Counts } from '@/domain/api/attention';
import { ATTENTION_TEXTS, type AttentionRule } from '@/domain/rules/attention';
import { formatCount } from '@/domain/rules/text';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { setOpenAttentionRule } from '@/store/attentionRule';

// Counting scans the viewer's whole scope, which is too much to repeat on every return to Home.
const STALE_TIME_MS = 60_000;

/** Counts only: Home never names a person together with their pay or rating. */
export function AttentionCounts(): ReactElement {
  const navigation = useNavigation();
  const query = useRouteQuery(attentionRoutes.getAttentionCounts, {}, { staleTime: STALE_TIME_MS });

  function openAttention(rule?: AttentionRule): void {
    setOpenAttentionRule(rule);
    navigation.navigate('Attention');
  }

  function renderRows({ rules }: Counts): ReactNode {
    const matchedRules = rules.filter(({ count }) => count > 0);
    if (matchedRules.length === 0)
      return <AppText color="muted">Nobody needs your attention right now.</AppText>;
    return matchedRules.map(({ rule, count }) => (
      <Fragment key={rule}>
        <Divider />
        <ListRow
          title={formatCount(count, ATTENTION_TEXTS[rule].noun)}
          subtitle={ATTENTION_TEXTS[rule].caption}
          leading={<RuleIcon rule={rule} />}
          chevron
          onPress={() => openAttention(rule)}
        />
      </Fragment>
    ));
  }

  return (
    <View className="mt-auto gap-3 pt-6">
      <SectionHeader
        title="Needs attention"
        actions={
          <Button
            variant="link"
            label="View all"
            aria-label="View all: Needs attention"
            onPress={() => openAttention()}
          />
        }
      />
      <View>
        <QueryContent query={query} skeleton={<SkeletonRows count={2} />}>
          {renderRows}
        </QueryContent>
      </View>
    </View>
  );
}
