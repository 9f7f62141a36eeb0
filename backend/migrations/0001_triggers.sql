CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Rows of % cannot be changed or deleted', TG_TABLE_NAME;
END $$;
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON templates
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- Whoever updates one of these rows, it shows in GET /changes.
CREATE FUNCTION mark_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.changed_in := pg_current_xact_id()::text::bigint;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER mark_changed BEFORE UPDATE ON walks
  FOR EACH ROW EXECUTE FUNCTION mark_changed();
--> statement-breakpoint
CREATE TRIGGER mark_changed BEFORE UPDATE ON findings
  FOR EACH ROW EXECUTE FUNCTION mark_changed();
--> statement-breakpoint
CREATE TRIGGER mark_changed BEFORE UPDATE ON photos
  FOR EACH ROW EXECUTE FUNCTION mark_changed();
--> statement-breakpoint
CREATE TRIGGER mark_changed BEFORE UPDATE ON tasks
  FOR EACH ROW EXECUTE FUNCTION mark_changed();
--> statement-breakpoint
CREATE TRIGGER mark_changed BEFORE UPDATE ON delinquency_actions
  FOR EACH ROW EXECUTE FUNCTION mark_changed();
