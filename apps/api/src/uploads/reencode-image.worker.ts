import type { IMAGE_LIMITS } from '@investor-network/contract/uploads';
import sharp from 'sharp';
import { causeOf } from '../common/operator-error';

sharp.cache(false);
// Only photo formats: SVG and the rest would bring large parsers within reach of any member.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}`) });

interface Reencoding {
  original: Buffer | string;
  target: string;
  /** Given, because importing them would load the contract's schemas into this process. */
  limits: typeof IMAGE_LIMITS;
}

/**
 * Writes an upright JPEG within the size limit. Only pixels are kept, so location and other metadata are gone.
 * It goes to a file, because buffers would pile up in both processes until they were collected.
 */
export default async function reencodeImage({ original, target, limits }: Reencoding) {
  const { longestSide, pixels } = limits;
  try {
    const { width, height } = await sharp(original, {
      limitInputPixels: pixels,
      autoOrient: true,
      failOn: 'error',
    })
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      // Optimised coding would hold the whole picture in memory, for a few percent of the file.
      .jpeg({ quality: 82, optimiseCoding: false })
      .toFile(target);
    return { width, height };
  } catch (error) {
    // Such as a full disk, which is no fault of the image.
    if (causeOf(error).includes('system error')) throw error;
    return {
      refusal: causeOf(error).includes('pixel limit')
        ? `The image has more than ${pixels / 1e6} megapixels`
        : 'The file is not a readable JPEG, PNG, WebP or GIF image',
    };
  }
}
