import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { gradients } from '@/theme';
import type { BadgeCode } from '@/types/api.types';
import type { IconName } from '@/types/icon.types';

const MEDALLIONS: Record<BadgeCode, { icon: IconName; gradient: keyof typeof gradients }> = {
  first_report: { icon: 'flag', gradient: 'action' },
  ten_helps: { icon: 'heart', gradient: 'rose' },
  five_emergencies: { icon: 'flash', gradient: 'red' },
};

interface BadgeMedallionProps {
  code: BadgeCode;
  size?: number;
  isEarned?: boolean;
}

/** Decorative: the badge's name belongs in the text or label beside it. */
export function BadgeMedallion({ code, size = 44, isEarned = true }: BadgeMedallionProps) {
  const { icon, gradient } = MEDALLIONS[code];
  return (
    <Gradient
      colors={gradients[isEarned ? gradient : 'locked']}
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 2 }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} tone="white" />
    </Gradient>
  );
}
