ALTER TABLE "notes" ADD COLUMN "removed" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
CREATE TRIGGER mark_changed BEFORE UPDATE ON notes
  FOR EACH ROW EXECUTE FUNCTION mark_changed();
