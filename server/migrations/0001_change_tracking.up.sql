-- The desktop program writes to these tables without the API, so triggers maintain
-- updated_at, the audit log and change notifications for every writer.

CREATE TABLE audit_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  clinic_id uuid NOT NULL,
  occurred_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  -- postgres.Transact sets the dayward.* parameters. A committed one reads back as ''.
  source text NOT NULL DEFAULT coalesce(nullif(current_setting('dayward.source', true), ''), 'desktop')
    CHECK (source IN ('app', 'job', 'cli', 'desktop')),
  staff_id uuid DEFAULT nullif(current_setting('dayward.staff_id', true), '')::uuid,
  device_id uuid DEFAULT nullif(current_setting('dayward.device_id', true), '')::uuid,
  action text NOT NULL CHECK (action IN ('insert', 'update', 'delete', 'read', 'export')),
  entity text NOT NULL,
  entity_id uuid NOT NULL,
  customer_id uuid,
  changed_columns text[] NOT NULL DEFAULT '{}'
);

CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' AND NEW.updated_at < least(OLD.updated_at, date_trunc('second', now())) THEN
    RAISE EXCEPTION '%.updated_at % is older than the stored value %', TG_TABLE_NAME, NEW.updated_at, OLD.updated_at
      USING ERRCODE = 'check_violation';
  END IF;
  NEW.updated_at := greatest(clock_timestamp(), OLD.updated_at + interval '1 microsecond');
  RETURN NEW;
END $$;

CREATE FUNCTION notify_change(clinic_id uuid, entity text, id uuid) RETURNS void LANGUAGE sql AS $$
  SELECT pg_notify('dayward_changes', json_build_object('clinic_id', clinic_id, 'entity', entity, 'id', id)::text)
$$;

-- Arguments: the entity name, then the columns that the audit log omits.
CREATE FUNCTION record_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  entity text := TG_ARGV[0];
  old_row jsonb := to_jsonb(OLD);
  current_row jsonb := coalesce(to_jsonb(NEW), old_row);
  entity_id uuid := coalesce(current_row ->> 'id', current_row ->> 'staff_id');
  clinic_id uuid := coalesce(current_row ->> 'clinic_id', current_row ->> 'id');
  customer_id uuid := current_row ->> CASE entity WHEN 'customer' THEN 'id' ELSE 'customer_id' END;
  changed_columns text[] := '{}';
BEGIN
  IF TG_OP = 'UPDATE' THEN
    changed_columns := ARRAY(
      SELECT key FROM jsonb_each(current_row - 'updated_at' - TG_ARGV[1:])
      WHERE value IS DISTINCT FROM old_row -> key ORDER BY key);
  END IF;
  IF TG_OP <> 'UPDATE' OR changed_columns <> '{}' THEN
    INSERT INTO audit_log (clinic_id, action, entity, entity_id, customer_id, changed_columns)
    VALUES (clinic_id, lower(TG_OP), entity, entity_id, customer_id, changed_columns);
  END IF;
  PERFORM notify_change(clinic_id, entity, entity_id);
  RETURN NULL;
END $$;

CREATE PROCEDURE track_changes(table_name regclass, VARIADIC record_change_arguments text[]) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON %s FOR EACH ROW EXECUTE FUNCTION set_updated_at()',
    table_name);
  EXECUTE format(
    'CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON %s FOR EACH ROW EXECUTE FUNCTION record_change(%s)',
    table_name, (SELECT string_agg(quote_literal(argument), ', ') FROM unnest(record_change_arguments) AS argument));
END $$;
