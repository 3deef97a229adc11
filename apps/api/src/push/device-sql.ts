/** Whether a member has any device that takes pushes. `memberId` is SQL (a column or a placeholder), never input. */
export const hasDeviceSql = (memberId: string) =>
  `EXISTS (SELECT FROM push_devices WHERE member_id = ${memberId})`;
