CREATE TABLE "email_codes" (
	"email_digest" text PRIMARY KEY NOT NULL,
	"code_digest" text,
	"expires_at" timestamp with time zone NOT NULL,
	"attempt_count" integer NOT NULL,
	"request_count" integer NOT NULL,
	"window_ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_nonces" (
	"digest" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_provider" text NOT NULL,
	"subject" text NOT NULL,
	"encrypted_refresh_token" text,
	"last_version" bigint DEFAULT 0 NOT NULL,
	"last_checkpoint_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_identity" UNIQUE("auth_provider","subject")
);
--> statement-breakpoint
CREATE TABLE "content_items" (
	"collection" text NOT NULL,
	"id" text NOT NULL,
	"position" integer NOT NULL,
	"payload" jsonb NOT NULL,
	CONSTRAINT "content_items_collection_id_pk" PRIMARY KEY("collection","id")
);
--> statement-breakpoint
CREATE TABLE "content_versions" (
	"hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"content_id" text NOT NULL,
	CONSTRAINT "favourites_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "pauses" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"reason" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	CONSTRAINT "pauses_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "periods" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"last_bleeding_date" date,
	"flow" text,
	"is_cycle_excluded" boolean NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "periods_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "discovery_sets" (
	"user_id" uuid NOT NULL,
	"source_version" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"discoveries" jsonb NOT NULL,
	CONSTRAINT "discovery_sets_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"source" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp with time zone,
	"will_renew" boolean DEFAULT false NOT NULL,
	"has_had_trial" boolean DEFAULT false NOT NULL,
	CONSTRAINT "entitlements_user_id_kind_source_pk" PRIMARY KEY("user_id","kind","source")
);
--> statement-breakpoint
CREATE TABLE "health_samples" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"logged_at" timestamp with time zone NOT NULL,
	"local_date" date NOT NULL,
	"utc_offset_minutes" smallint NOT NULL,
	"external_id" text NOT NULL,
	"kind" text NOT NULL,
	"value" double precision NOT NULL,
	"name" text NOT NULL,
	"source" text NOT NULL,
	CONSTRAINT "health_samples_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "lab_results" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"test_name" text NOT NULL,
	"value" text NOT NULL,
	"unit" text NOT NULL,
	"reference_range" text NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "lab_results_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "custom_symptoms" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "custom_symptoms_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "log_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"logged_at" timestamp with time zone NOT NULL,
	"local_date" date NOT NULL,
	"utc_offset_minutes" smallint NOT NULL,
	"type" text NOT NULL,
	"note" text NOT NULL,
	"symptom_key" text,
	"severity" smallint,
	"weight_kg" double precision,
	"volume_ml" double precision,
	"name" text,
	"dose" text,
	"supplement_id" uuid,
	"time_of_day" text,
	"duration_minutes" smallint,
	CONSTRAINT "log_entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "supplements" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"dose" text NOT NULL,
	"times_of_day" text[] NOT NULL,
	CONSTRAINT "supplements_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "custom_foods" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"portion_g" double precision NOT NULL,
	"calories" double precision,
	"carbs_g" double precision,
	"protein_g" double precision,
	"fat_g" double precision,
	"fibre_g" double precision,
	"added_sugar_g" double precision,
	CONSTRAINT "custom_foods_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "meal_analyses" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"status" text NOT NULL,
	"failure_reason" text,
	"items" jsonb NOT NULL,
	"similar_meal_id" uuid,
	CONSTRAINT "meal_analyses_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "meal_photos" (
	"user_id" uuid NOT NULL,
	"meal_id" uuid NOT NULL,
	"upload_digest" text NOT NULL,
	"photo_path" text,
	"attempt_id" uuid,
	"features" "bytea",
	CONSTRAINT "meal_photos_user_id_meal_id_pk" PRIMARY KEY("user_id","meal_id")
);
--> statement-breakpoint
CREATE TABLE "meals" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"logged_at" timestamp with time zone NOT NULL,
	"local_date" date NOT NULL,
	"utc_offset_minutes" smallint NOT NULL,
	"has_photo" boolean NOT NULL,
	"is_confirmed" boolean NOT NULL,
	"items" jsonb NOT NULL,
	"note" text NOT NULL,
	"calories" double precision,
	"carbs_g" double precision,
	"protein_g" double precision,
	"fat_g" double precision,
	"fibre_g" double precision,
	"added_sugar_g" double precision,
	"score" smallint,
	"score_reasons" text[],
	CONSTRAINT "meals_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "invite_attempts" (
	"user_id" uuid NOT NULL,
	"attempt_count" integer NOT NULL,
	"window_ends_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invite_attempts_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "partner_follows" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"link_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "partner_follows_link" UNIQUE("link_id")
);
--> statement-breakpoint
CREATE TABLE "partner_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"partner_name" text NOT NULL,
	"owner_name" text NOT NULL,
	"share_fields" text[] NOT NULL,
	"code" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"is_redeemed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "partner_links_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "path_plans" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"start_date" date NOT NULL,
	"goal" text NOT NULL,
	"start_value" double precision NOT NULL,
	"target_value" double precision NOT NULL,
	"has_food_concern" boolean NOT NULL,
	"is_stopped" boolean NOT NULL,
	"preferences" jsonb NOT NULL,
	"weeks" jsonb NOT NULL,
	CONSTRAINT "path_plans_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "path_tasks" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"slot" text NOT NULL,
	"content_id" text NOT NULL,
	"is_done" boolean NOT NULL,
	CONSTRAINT "path_tasks_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "shopping_ticks" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"ingredient_id" text NOT NULL,
	"quantity" double precision NOT NULL,
	CONSTRAINT "shopping_ticks_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"consented_at" timestamp with time zone NOT NULL,
	"goals" text[] NOT NULL,
	"diet_preferences" text[] NOT NULL,
	"activity_level" text NOT NULL,
	"cycle_length_days" smallint NOT NULL,
	"is_cycle_length_variable" boolean NOT NULL,
	"period_length_days" smallint NOT NULL,
	"weight_unit" text NOT NULL,
	"volume_unit" text NOT NULL,
	"appearance" text NOT NULL,
	"hide_calories" boolean NOT NULL,
	"hide_meal_score" boolean NOT NULL,
	"hide_weight" boolean NOT NULL,
	CONSTRAINT "profiles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "store_transactions" (
	"user_id" uuid NOT NULL,
	"environment" text NOT NULL,
	"transaction_id" text NOT NULL,
	"original_transaction_id" text NOT NULL,
	"product_id" text NOT NULL,
	"kind" text NOT NULL,
	"source" text NOT NULL,
	"purchased_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone,
	"revoked_at" timestamp with time zone,
	"is_trial" boolean NOT NULL,
	"is_upgraded" boolean NOT NULL,
	"signed_at" timestamp with time zone NOT NULL,
	"will_renew" boolean,
	"grace_ends_at" timestamp with time zone,
	"renewal_signed_at" timestamp with time zone,
	CONSTRAINT "store_transactions_environment_transaction_id_pk" PRIMARY KEY("environment","transaction_id")
);
--> statement-breakpoint
CREATE TABLE "checkpoints" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "checkpoints_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "processed_mutations" (
	"user_id" uuid NOT NULL,
	"mutation_id" uuid NOT NULL,
	"status" text NOT NULL,
	"rejection_reason" text,
	CONSTRAINT "processed_mutations_user_id_mutation_id_pk" PRIMARY KEY("user_id","mutation_id")
);
--> statement-breakpoint
CREATE TABLE "record_versions" (
	"user_id" uuid NOT NULL,
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	CONSTRAINT "record_versions_user_id_record_id_record_type_pk" PRIMARY KEY("user_id","record_id","record_type"),
	CONSTRAINT "record_versions_order" UNIQUE("user_id","version")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pauses" ADD CONSTRAINT "pauses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "periods" ADD CONSTRAINT "periods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discovery_sets" ADD CONSTRAINT "discovery_sets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_samples" ADD CONSTRAINT "health_samples_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lab_results" ADD CONSTRAINT "lab_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_symptoms" ADD CONSTRAINT "custom_symptoms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplements" ADD CONSTRAINT "supplements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_foods" ADD CONSTRAINT "custom_foods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_analyses" ADD CONSTRAINT "meal_analyses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_photos" ADD CONSTRAINT "meal_photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_photos" ADD CONSTRAINT "meal_photos_user_id_meal_id_meals_user_id_id_fk" FOREIGN KEY ("user_id","meal_id") REFERENCES "public"."meals"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meals" ADD CONSTRAINT "meals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_attempts" ADD CONSTRAINT "invite_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_follows" ADD CONSTRAINT "partner_follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_follows" ADD CONSTRAINT "partner_follows_link_id_partner_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."partner_links"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_links" ADD CONSTRAINT "partner_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "path_plans" ADD CONSTRAINT "path_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "path_tasks" ADD CONSTRAINT "path_tasks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_ticks" ADD CONSTRAINT "shopping_ticks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_transactions" ADD CONSTRAINT "store_transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkpoints" ADD CONSTRAINT "checkpoints_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "processed_mutations" ADD CONSTRAINT "processed_mutations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_versions" ADD CONSTRAINT "record_versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "email_codes_window_ends_at_index" ON "email_codes" USING btree ("window_ends_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_nonces_expires_at_index" ON "sign_in_nonces" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "log_entries_user_id_local_date_index" ON "log_entries" USING btree ("user_id","local_date");--> statement-breakpoint
CREATE INDEX "meals_user_id_logged_at_index" ON "meals" USING btree ("user_id","logged_at");--> statement-breakpoint
CREATE INDEX "partner_follows_user_id_index" ON "partner_follows" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "partner_links_user_id_index" ON "partner_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "store_transactions_user_id_index" ON "store_transactions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "store_transactions_original_transaction_id_index" ON "store_transactions" USING btree ("original_transaction_id");--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS "btree_gist";--> statement-breakpoint
-- An open period occupies only its start date.
ALTER TABLE "periods" ADD CONSTRAINT "periods_no_overlap" EXCLUDE USING gist (
	"user_id" WITH =,
	daterange("start_date", coalesce("end_date", "start_date"), '[]') WITH &&
);
