import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useIsLargestText } from '@/hooks/useIsLargeText';
import { mergeClassNames } from '@/utils/class-names';

// `shrink` lets text wrap inside a row instead of pushing its siblings off the screen.
const getTextClassNames = cva('min-w-0 shrink', {
  variants: {
    variant: {
      display: 'font-extrabold text-display tracking-[-0.8px]',
      title: 'font-extrabold text-title tracking-[-0.4px]',
      heading: 'font-bold text-heading tracking-[-0.2px]',
      subheading: 'font-bold text-large',
      large: 'font-normal text-large',
      body: 'font-normal text-body',
      strong: 'font-bold text-body',
      caption: 'font-normal text-caption',
      label: 'font-bold text-caption',
      tag: 'font-bold text-tag',
    },
    tone: {
      default: 'text-foreground',
      muted: 'text-muted',
      white: 'text-white',
      primary: 'text-primary',
      neutral: 'text-neutral',
      warning: 'text-warning',
      emergency: 'text-emergency',
      health: 'text-health',
      food_water: 'text-food-water',
      adoption: 'text-adoption',
      lost_pet: 'text-lost-pet',
      helped: 'text-helped',
    },
  },
  defaultVariants: { variant: 'body', tone: 'default' },
});

export type TextProps = NativeTextProps & VariantProps<typeof getTextClassNames>;

export type ContentTone = NonNullable<TextProps['tone']>;

const HEADING_VARIANTS: TextProps['variant'][] = ['display', 'title', 'heading'];

export function Text({ variant, tone, className, ...props }: TextProps) {
  const TextComponent = HEADING_VARIANTS.includes(variant) ? HeadingText : NativeText;
  return (
    <TextComponent
      className={mergeClassNames(getTextClassNames({ variant, tone }), className)}
      {...props}
    />
  );
}

/** At the largest text sizes a heading scales from a smaller base, so that its words stay whole. */
function HeadingText({ className, ...props }: NativeTextProps) {
  const isCompact = useIsLargestText();
  return <NativeText className={mergeClassNames(className, isCompact && 'text-body')} {...props} />;
}
