/** Feathers some stretches of the edge, as where ink soaks along paper fibres. */
import { offsetEdge } from '../geometry/distanceField';

const BAND_WIDTH = 4.5;
/** Size of the alternating smooth and rough stretches. */
const MASK_WAVELENGTH = 150;
const MASK_BIAS = [-0.3, 0.2];
const MASK_CONTRAST = 2.2;
const RIPPLE = { wavelength: 11, amplitude: 1.5 };
const FIBRE = { wavelength: 4.3, amplitude: 1.3 };
/** Rough stretches mostly gain ink, so that thin lines stay connected. */
const SPREAD = 0.9;

export function roughenEdges({ field, random, sampleNoise }) {
  const maskBias = random.nextFloat(MASK_BIAS);
  offsetEdge(field, BAND_WIDTH, (x, y) => {
    const mask = (sampleNoise(y / MASK_WAVELENGTH, x / MASK_WAVELENGTH) + maskBias) * MASK_CONTRAST;
    if (mask <= 0) return 0;
    const ripple = RIPPLE.amplitude * sampleNoise(x / RIPPLE.wavelength, y / RIPPLE.wavelength);
    const fibre = FIBRE.amplitude * sampleNoise(x / FIBRE.wavelength, y / FIBRE.wavelength);
    return (mask < 1 ? mask : 1) * (SPREAD + ripple + fibre);
  });
}
