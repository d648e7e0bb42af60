import type { TouchableProps } from '@/components/Touchable';
import type { CenterHandler } from '@/hooks/swirl/useSwirlNavigation';

export interface NodeActions {
  onCenter: CenterHandler;
  onOpenProfile: (workerId: string) => void;
}

/** A press centers the node and a long press opens its profile. Without `workerId`, the node is the tenant. */
export function getNodePressProps(
  { onCenter, onOpenProfile }: NodeActions,
  workerId?: string,
): TouchableProps {
  if (!workerId) return { onPress: () => onCenter(undefined) };
  return {
    onPress: () => onCenter(workerId),
    onLongPress: () => onOpenProfile(workerId),
    accessibilityActions: [{ name: 'longpress', label: 'Open profile' }],
    onAccessibilityAction: () => onOpenProfile(workerId),
  };
}
