/** Feathers some stretches of the edge, as where ink soaks along paper fibres. */
import { offsetEdge } from '../geometry/distanceField';

const BAND_WIDTH = 5.5;
/** Size of the alternating smooth and rough stretches. */
const MASK_WAVELENGTH = 150;
const MASK_BIAS = [-0.2, 0.25];
const MASK_CONTRAST = 2.2;
const RIPPLE = { wavelength: 12, amplitude: 2.3 };
const FIBRE = { wavelength: 4.7, amplitude: 2.1 };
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
