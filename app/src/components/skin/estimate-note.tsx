import { Text } from '@/components/ui/text';

export function EstimateNote({ isDark }: { isDark?: boolean }) {
  return (
    <Text variant="caption" color={isDark ? 'silver' : 'pebble'} className="text-center">
      Estimate · the game shows the final price
    </Text>
  );
}
