CREATE TABLE "deleted_accounts" (
	"digest" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "recovery_seed" uuid;