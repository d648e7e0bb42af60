import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QueryPlaceholder } from '@/components/query/QueryContent';
import { Skeleton } from '@/components/Skeleton';

const CODE_SIZE = 152;

/** Loads its library on demand, which keeps it out of the browser's first download. */
export function QrCode({ label, value }: { label: string; value: string }): ReactElement {
  const query = useQuery({
    queryKey: ['qrCodeComponent'],
    queryFn: async () => (await import('react-qr-code')).QRCode,
    staleTime: Infinity,
  });
  const QrSymbol = query.data;
  if (!QrSymbol)
    return <QueryPlaceholder query={query} skeleton={<Skeleton className="h-[186px] w-[186px]" />} />;
  return (
    // Scanners need a white margin, in the dark scheme too.
    <View
      accessible
      role="img"
      aria-label={label}
      className="rounded-control border border-border bg-on-fill p-4"
    >
      <QrSymbol value={value} size={CODE_SIZE} />
    </View>
  );
}
