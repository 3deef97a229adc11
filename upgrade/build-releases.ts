import { buildRelease, RELEASES } from '../apps/api/test/support/releases';

export default () => RELEASES.forEach(buildRelease);
