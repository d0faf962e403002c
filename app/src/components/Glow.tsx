import {useId, type ReactNode} from 'react';
import {Defs, Ellipse, RadialGradient, Stop} from 'react-native-svg';

interface Props {
  color: string;
  strength: number;
  cx: string;
  cy: string;
  rx: number;
  ry: number;
}

/** A soft spot of light, for use inside an `Svg`. */
export function Glow({color, strength, ...shape}: Props): ReactNode {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={color} stopOpacity={strength} />
          <Stop offset={0.5} stopColor={color} stopOpacity={strength / 3} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse fill={`url(#${id})`} {...shape} />
    </>
  );
}
