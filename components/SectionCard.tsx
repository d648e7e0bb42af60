import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionHeader, type SectionHeaderProps } from '@/components/SectionHeader';

interface SectionCardProps extends SectionHeaderProps {
  /** Shows a link in place of `actions`. */
  onViewAll?: () => void;
  viewAllLabel?: string;
  className?: string;
  children: ReactNode;
}

export function SectionCard({
  title,
  subtitle,
  actions,
  onViewAll,
  viewAllLabel = 'View all',
  className = '',
  children,
}: SectionCardProps): ReactElement {
  const link = onViewAll && (
    <Button
      variant="link"
      label={viewAllLabel}
      aria-label={`${viewAllLabel}: ${title}`}
      onPress={onViewAll}
    />
  );
  return (
    <Card className={`gap-3 ${className}`}>
      <SectionHeader title={title} subtitle={subtitle} actions={link ?? actions} />
      <View className="shrink grow">{children}</View>
    </Card>
  );
}
