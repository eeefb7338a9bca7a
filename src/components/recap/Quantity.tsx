import { typography } from '../../styles/tokens';
import { AppText } from '../common/AppText';

interface Props {
  /** Such as "1 h 25 min". */
  text: string;
  numberVariant: keyof typeof typography;
  unitVariant: keyof typeof typography;
}

/** Sets the numbers of `text` large and the units between them small. */
export function Quantity({ text, numberVariant, unitVariant }: Props) {
  // On a phone, a nested text's line height applies to the whole line.
  const { lineHeight } = typography[numberVariant];
  return (
    <AppText variant={numberVariant}>
      {text.split(/(\D+)/).map((part, index) =>
        /\D/.test(part) ? (
          <AppText
            key={index}
            variant={unitVariant}
            color="foregroundMuted"
            style={{ lineHeight }}
          >
            {part}
          </AppText>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}
