import Svg, { G, Path, Rect } from "react-native-svg";

const EXTENT = 1200;
const BLOCK_SIZE = 60;
const STREETS = Array.from({ length: (2 * EXTENT) / BLOCK_SIZE }, (_, index) => {
  const offset = index * BLOCK_SIZE - EXTENT + (index % 3) * 9;
  return `M${offset} ${-EXTENT}V${EXTENT}M${-EXTENT} ${offset}H${EXTENT}`;
}).join("");
const COAST = "M900-1200L260-330Q150-200 90-100T-20-5Q-70 20-85 90T-260 330L-900 1200";

/** Streets and water around the origin, one SVG unit to a point. */
export function HarbourDrawing({ width, height }: { width: number; height: number }) {
  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <Rect x={-EXTENT} y={-EXTENT} width={2 * EXTENT} height={2 * EXTENT} fill="#1D212A" />
      <G transform="rotate(-16)">
        <Path d="M-171-11h48v50h-48zM-51-162h108v38H-51z" fill="#1F3A2C" />
        <Path d={STREETS} stroke="#2F3542" strokeWidth={3} />
      </G>
      <Path d={`${COAST}H${EXTENT}V${-EXTENT}z`} fill="#12293F" />
      <Path d="M-22-10L8 30M10-28L42 10" stroke="#2F3542" strokeWidth={11} />
      <Path d={COAST} transform="translate(-9 -8)" fill="none" stroke="#464E60" strokeWidth={6} />
      <Path d="M16 36Q110 70 220-10T900-200" fill="none" stroke="#4B7DA8" strokeDasharray="4 5" />
    </Svg>
  );
}
