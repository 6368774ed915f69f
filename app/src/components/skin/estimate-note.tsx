import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';

export function EstimateNote({ color }: { color?: ColorName }) {
  return (
    <Text variant="caption" color={color} className="text-center">
      Estimate · the game shows the final price
    </Text>
  );
}
