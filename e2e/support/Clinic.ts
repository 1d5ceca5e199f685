import { randomUUID } from 'node:crypto';
import type { Pool, QueryResultRow } from 'pg';

import { PREVIEW_UNIQUE_ID } from '../../dev/logins';
import { deriveDeviceCode } from '../../src/services/device/deviceCode';

/** A clinic's rows, read and written by SQL as the desktop program would. */
export class Clinic {
  constructor(
    private readonly pool: Pool,
    readonly id: string,
    readonly code: string,
  ) {}

  static async find(pool: Pool, code: string): Promise<Clinic> {
    const { rows } = await pool.query(
      'SELECT id FROM clinics WHERE code = $1',
      [code],
    );
    return new Clinic(pool, rows[0].id, code);
  }

  /** Creates a clinic with the demo clinic's staff and settings, and no customers or events. */
  static async create(pool: Pool): Promise<Clinic> {
    const demo = await Clinic.find(pool, 'RIVERSIDE');
    const { rows } = await pool.query(
      `WITH clinic AS (
         INSERT INTO clinics (name, timezone, director_staff_id)
         SELECT 'Test Clinic', timezone, director_staff_id FROM clinics WHERE id = $1 RETURNING id, code),
       new_memberships AS (
         INSERT INTO memberships (clinic_id, staff_id, role, status, pin_hash)
         SELECT clinic.id, staff_id, role, status, pin_hash FROM clinic, memberships WHERE clinic_id = $1 AND status = 'active'),
       new_rooms AS (
         INSERT INTO rooms (clinic_id, name, kind, sort)
         SELECT clinic.id, name, kind, sort FROM clinic, rooms WHERE clinic_id = $1),
       new_procedure_types AS (
         INSERT INTO procedure_types (clinic_id, name, default_duration_min)
         SELECT clinic.id, name, default_duration_min FROM clinic, procedure_types WHERE clinic_id = $1),
       new_opening_hours AS (
         INSERT INTO opening_hours (clinic_id, iso_weekday, opens_at, closes_at)
         SELECT clinic.id, iso_weekday, opens_at, closes_at FROM clinic, opening_hours WHERE clinic_id = $1)
       TABLE clinic`,
      [demo.id],
    );
    return new Clinic(pool, rows[0].id, rows[0].code);
  }

  async query<Row extends QueryResultRow>(
    sql: string,
    values: unknown[] = [],
  ): Promise<Row[]> {
    return (await this.pool.query<Row>(sql, values)).rows;
  }

  /** Returns the new device's secret. */
  async insertApprovedDevice(): Promise<string> {
    const secret = randomUUID();
    await this.query(
      `INSERT INTO devices (clinic_id, device_code, secret_hash, label, status)
       VALUES ($1, $2, sha256(convert_to($3, 'UTF8')), 'Treatment room tablet', 'approved')`,
      [this.id, deriveDeviceCode(PREVIEW_UNIQUE_ID, secret), secret],
    );
    return secret;
  }

  async insertCustomer(name: string): Promise<string> {
    const [customer] = await this.query(
      'INSERT INTO customers (clinic_id, name) VALUES ($1, $2) RETURNING id',
      [this.id, name],
    );
    return customer.id;
  }

  /** Books 30 minutes with the director. `startAt` is an RFC 3339 time. */
  async insertAppointment(
    customerId: string,
    startAt: string,
  ): Promise<string> {
    const [appointment] = await this.query(
      `INSERT INTO appointments (clinic_id, customer_id, staff_id, procedure_type, start_at, duration_min)
       SELECT id, $2, director_staff_id, 'Consultation', $3, 30 FROM clinics WHERE id = $1 RETURNING id`,
      [this.id, customerId, startAt],
    );
    return appointment.id;
  }
}
