import { z } from 'zod';
import { addressSetting, type Settings } from '../../../common/settings';

const token = z.string('is needed with SYNAPSE_URL').min(32, 'must have at least 32 characters');

const synapseSettings = z.object({
  SYNAPSE_URL: addressSetting,
  SYNAPSE_SERVER_NAME: z
    .string('is needed with SYNAPSE_URL')
    .regex(/^[a-z\d.-]+(:\d{1,5})?$/, 'must be Synapse’s server_name, such as network.example'),
  SYNAPSE_AS_TOKEN: token,
  SYNAPSE_HS_TOKEN: token,
});
export type SynapseSettings = z.infer<typeof synapseSettings>;

/** Nothing where the built-in server is to be used. */
export function readSynapseSettings(settings: Settings): SynapseSettings | undefined {
  settings.requireInProduction(Object.keys(synapseSettings.shape));
  const { SYNAPSE_URL } = settings.read(z.object({ SYNAPSE_URL: z.string().optional() }));
  return SYNAPSE_URL ? settings.read(synapseSettings) : undefined;
}
