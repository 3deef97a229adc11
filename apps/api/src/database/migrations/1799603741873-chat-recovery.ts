import { SqlMigration } from '../sql-migration';

export class ChatRecovery1799603741873 extends SqlMigration {
  protected readonly sql = `
    -- No foreign key: null must keep meaning that the device has not connected since this column was added.
    ALTER TABLE chat_devices ADD sign_in_id uuid;
    ALTER TABLE chat_links ADD has_missed_call boolean NOT NULL DEFAULT false;
    ALTER TABLE call_seats ADD call_key json;

    CREATE TABLE chat_dehydrated_devices (
      member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
      device_id text NOT NULL,
      device_data json NOT NULL,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE chat_former_participants (
      room_id text NOT NULL REFERENCES chat_rooms ON DELETE CASCADE,
      user_id text NOT NULL,
      member_id uuid REFERENCES members ON DELETE CASCADE,
      PRIMARY KEY (room_id, user_id)
    );
    CREATE INDEX ON chat_former_participants (member_id);
  `;
}
