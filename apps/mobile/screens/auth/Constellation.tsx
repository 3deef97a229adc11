import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { colors } from '@investor-network/design-tokens';

type Point = readonly [x: number, y: number];

const RISING: Point[] = [
  [12, 226],
  [84, 176],
  [146, 196],
  [218, 112],
  [268, 128],
  [326, 36],
];

/** Each outlying member, with the positions on the rising line that it is linked to. */
const OUTLYING: { at: Point; links: number[] }[] = [
  { at: [34, 110], links: [0, 1] },
  { at: [128, 78], links: [1, 2, 3] },
  { at: [222, 22], links: [3, 5] },
  { at: [232, 222], links: [2, 3, 4] },
  { at: [338, 178], links: [4, 5] },
];

/** Members linked along a rising line, as in the app's icon. */
export function Constellation() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="0 0 358 240" style={StyleSheet.absoluteFill} width="100%" height="100%">
        {OUTLYING.flatMap(({ at: [x, y], links }) =>
          RISING.filter((_, position) => links.includes(position)).map(([toX, toY]) => (
            <Line key={`${x} ${toX}`} x1={x} y1={y} x2={toX} y2={toY} stroke={colors.tint} />
          )),
        )}
        <Polyline points={RISING.join(' ')} fill="none" stroke={colors.accent} strokeWidth={1.5} />
        {OUTLYING.map(({ at: [x, y] }) => (
          <Circle key={x} cx={x} cy={y} r={3} fill={colors.edge} />
        ))}
        {RISING.map(([x, y], position) => {
          const isPeak = position === RISING.length - 1;
          return (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={isPeak ? 13 : 7}
              fill={isPeak ? colors.gold : colors.main}
              stroke={colors.page}
              strokeWidth={5}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, minHeight: 96 } });
