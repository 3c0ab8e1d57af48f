import type { Theme, ToneName } from '../../theme/themes';

type PolygonStyle = { strokeColor: string; strokeWidth: number; fillColor: string };

const FILL_ALPHA_HEX = '4D';

export function getPolygonStyle(theme: Theme, tone: ToneName, isSatellite = false): PolygonStyle {
  const color = theme.tones[tone].foreground;
  return {
    // A green line is lost on imagery of fields.
    strokeColor: isSatellite && tone !== 'error' ? theme.colors.onFill : color,
    strokeWidth: tone === 'neutral' ? 1 : 2.5,
    fillColor: color + FILL_ALPHA_HEX,
  };
}
