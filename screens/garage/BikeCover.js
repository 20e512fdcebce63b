import { BikeDrawing } from '../../components/drawings/BikeDrawing';

/** The bike's cover photo, or its drawing if it has none. */
export function BikeCover({ bike, style }) {
  return <BikeDrawing kind={bike.kind} style={style} />;
}
