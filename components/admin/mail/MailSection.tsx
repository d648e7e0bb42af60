import type { ReactElement } from 'react';
import { SectionScreen } from '@/components/admin/frame/SectionScreen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { QueryList } from '@/components/query/QueryList';
import { StatusChip } from '@/components/StatusChip';
import { accountRoutes, type UndeliveredMail } from '@/domain/api/accounts';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { formatTimestamp } from '@/utils/formatTimes';

const KIND_LABELS: Record<UndeliveredMail['kind'], string> = {
  invitation: 'Invitation',
  passwordReset: 'Password reset',
  securityNotice: 'Security notice',
  notification: 'Notification',
};

function MailRow({ mail }: { mail: UndeliveredMail }): ReactElement {
  const { openSection } = useAdminNavigation();
  const isPhone = useLayout() === 'phone';
  const hasFailed = mail.status === 'failed';
  const tone = hasFailed ? 'error' : 'warning';
  return (
    <ListRow
      title={`${KIND_LABELS[mail.kind]} for ${mail.workerName}`}
      subtitle={`${mail.recipient} · ${formatTimestamp(mail.createdAt)}\n${mail.lastError ?? ''}`.trim()}
      leading={!isPhone && <IconTile icon="mail-unread-outline" tone={tone} />}
      trailing={<StatusChip label={hasFailed ? 'Failed' : 'Retrying'} tone={tone} />}
      chevron={!isPhone}
      onPress={() => openSection('workers', { workerId: mail.workerId, tab: 'account' })}
    />
  );
}

export function MailSection(): ReactElement {
  const mail = usePagedRouteQuery(accountRoutes.listUndeliveredMail, { query: {} });
  const refetchVisibleQueries = useRefetchVisibleQueries();
  const emptyState = (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title="No undelivered mail"
      message="Mail that the mail server refuses shows here, with its reason."
    />
  );
  return (
    <SectionScreen>
      <Card className="flex-1 gap-2">
        {mail.data?.items.length ? (
          <AppText color="muted">
            Open a worker to check their address or invite them again. If nothing arrives for anyone, ask
            whoever runs your server to check its mail settings.
          </AppText>
        ) : null}
        <QueryList
          query={mail}
          getKey={({ id }) => id}
          renderItem={(item) => <MailRow mail={item} />}
          empty={emptyState}
          onRefresh={refetchVisibleQueries}
        />
      </Card>
    </SectionScreen>
  );
}
