import type { DeviceForm, PushMessage } from '@investor-network/contract/push';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Caller } from '../common/access';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { memberRowsSql } from '../members/member-sql';
import type { Device } from './push-sender';

const DEVICES_PER_MEMBER = 20;

const COLUMNS = `d.id, d.member_id AS "memberId", d.sign_in_id AS "signInId", d.platform,
  d.push_token AS "pushToken", d.voip_token AS "voipToken"`;

/** iOS ends an app that gets a VoIP push and reports no call, so a VoIP token is for rings alone. */
const TAKES: Record<PushMessage['kind'], string> = {
  alert: `d.platform <> 'web'`,
  ring: `(d.platform <> 'ios' OR d.voip_token IS NOT NULL)`,
  'ring-over': `d.platform <> 'ios'`,
};

/**
 * A device belongs to a sign-in, and its foreign key drops it when that ends: at sign-out, a password
 * change, the reclaiming of an account, and deletion.
 */
@Injectable()
export class Devices implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accountData: AccountData,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accountData.register({
      name: 'devices',
      download: (memberId) =>
        this.database.rows(
          'SELECT id, platform, registered_at AS "registeredAt" FROM push_devices WHERE member_id = $1',
          [memberId],
        ),
    });
  }

  /** A token that another sign-in held moves here: the phone has changed hands, or signed out offline. */
  register({ id, signInId }: Caller, { platform, pushToken, voipToken }: DeviceForm): Promise<void> {
    return this.database.lock(`push ${pushToken}`, async () => {
      await this.database.rows(
        'DELETE FROM push_devices WHERE sign_in_id <> $1 AND (push_token = $2 OR voip_token = $3)',
        [signInId, pushToken, voipToken],
      );
      await this.database.rows(
        `INSERT INTO push_devices (member_id, sign_in_id, platform, push_token, voip_token, registered_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (sign_in_id) DO UPDATE SET platform = $3, push_token = $4, voip_token = $5, registered_at = $6`,
        [id, signInId, platform, pushToken, voipToken, this.clock.now()],
      );
      await this.database.rows(
        `DELETE FROM push_devices WHERE id IN
           (SELECT id FROM push_devices WHERE member_id = $1 ORDER BY registered_at DESC OFFSET $2)`,
        [id, DEVICES_PER_MEMBER],
      );
    });
  }

  /** The members' devices that take this kind of push. */
  of(memberIds: string[], kind: PushMessage['kind']): Promise<Device[]> {
    return this.select(`d.member_id = ANY($1) AND ${TAKES[kind]}`, memberIds);
  }

  async find(id: string): Promise<Device | undefined> {
    return (await this.select('d.id = $1', id))[0];
  }

  async dropToken({ id }: Device, token: string): Promise<void> {
    await this.database.rows('DELETE FROM push_devices WHERE id = $1 AND push_token = $2', [id, token]);
    await this.database.rows('UPDATE push_devices SET voip_token = NULL WHERE id = $1 AND voip_token = $2', [
      id,
      token,
    ]);
  }

  private select(condition: string, value: unknown): Promise<Device[]> {
    return this.database.rows<Device>(
      `SELECT ${COLUMNS} FROM push_devices d JOIN ${memberRowsSql} m ON m.id = d.member_id AND m.is_visible WHERE ${condition}`,
      [value],
    );
  }
}
