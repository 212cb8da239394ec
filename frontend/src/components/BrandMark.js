import { Image } from 'expo-image';

const MARK_IMAGE = require('../../assets/images/mark.png');

export function BrandMark({ size }) {
  return <Image source={MARK_IMAGE} style={{ width: size, height: size }} aria-hidden />;
}
