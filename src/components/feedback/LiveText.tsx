import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';

import { AccessibilityInfo } from 'react-native';

import { Typography } from '@/components/base/Typography';

type LiveTextProps = ComponentProps<typeof Typography> & { children: string };

/** Has the screen reader speak each change of the text. A native Text ignores `aria-live`. */
export const LiveText = ({
  children: text,
  ...textProps
}: LiveTextProps): ReactNode => {
  const previousTextRef = useRef(text);

  useEffect(() => {
    if (text !== previousTextRef.current) {
      previousTextRef.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  return <Typography {...textProps}>{text}</Typography>;
};
