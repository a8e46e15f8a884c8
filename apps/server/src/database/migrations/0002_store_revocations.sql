CREATE TABLE "store_revocations" (
	"environment" text NOT NULL,
	"transaction_id" text NOT NULL,
	"revoked_at" timestamp with time zone NOT NULL,
	"signed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "store_revocations_environment_transaction_id_pk" PRIMARY KEY("environment","transaction_id")
);
--> statement-breakpoint
INSERT INTO "store_revocations" ("environment", "transaction_id", "revoked_at", "signed_at")
SELECT "environment", "transaction_id", "revoked_at", "signed_at"
FROM "store_transactions" WHERE "revoked_at" IS NOT NULL;
