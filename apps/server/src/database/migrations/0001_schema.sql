CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified_at" timestamp (3) with time zone,
	"password_hash" text,
	"known_device_hash" text,
	"phone" text,
	"id_type" text,
	"id_number" text,
	"role" text DEFAULT 'guest' NOT NULL,
	"staff_venue_id" uuid,
	"language" text NOT NULL,
	"biometric_enabled" boolean DEFAULT false NOT NULL,
	"accepted_terms_at" timestamp (3) with time zone,
	"erasure_due_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_staff_have_a_venue" CHECK (("users"."role" in ('staff', 'manager')) = ("users"."staff_venue_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "liability_snapshots" (
	"calculated_at" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"totals" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"actor_id" uuid NOT NULL,
	"action" text NOT NULL,
	"venue_id" uuid,
	"target_id" uuid NOT NULL,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bills" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"total_cop" integer NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_type" text NOT NULL,
	"user_id" uuid NOT NULL,
	"amount_cop" integer NOT NULL,
	"payment_method" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"checkout_url" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"next_poll_at" timestamp (3) with time zone,
	"refund_error" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "door_scans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"ticket_id" uuid,
	"rejection_code" text,
	"scanned_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offline_admissions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ticket_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"conflict_reason" text,
	"other_admission_at" timestamp (3) with time zone,
	"scanned_at" timestamp (3) with time zone NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"email" text NOT NULL,
	"code_hash" text,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "failed_ticket_refunds" (
	"ticket_id" uuid PRIMARY KEY NOT NULL,
	"error_message" text NOT NULL,
	"last_attempt_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_cancellations" (
	"event_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"title" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"genre" text NOT NULL,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"date_revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "events_end_after_start" CHECK ("events"."ends_at" > "events"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "ticket_types" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"name" text NOT NULL,
	"price_cop" integer NOT NULL,
	"credit_cop" integer NOT NULL,
	"capacity" integer NOT NULL,
	"sold" integer DEFAULT 0 NOT NULL,
	"held" integer DEFAULT 0 NOT NULL,
	"returnable" boolean NOT NULL,
	"return_deadline_hours" integer NOT NULL,
	"status" text DEFAULT 'on_sale' NOT NULL,
	CONSTRAINT "ticket_types_credit_within_price" CHECK ("ticket_types"."credit_cop" between 0 and "ticket_types"."price_cop"),
	CONSTRAINT "ticket_types_within_capacity" CHECK ("ticket_types"."sold" >= 0 and "ticket_types"."held" >= 0 and "ticket_types"."sold" + "ticket_types"."held" <= "ticket_types"."capacity")
);
--> statement-breakpoint
CREATE TABLE "gifts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"item_type" text NOT NULL,
	"item_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_contact" text,
	"to_user_id" uuid,
	"claim_code" text,
	"status" text DEFAULT 'sent' NOT NULL,
	"purchased_cop" bigint DEFAULT 0 NOT NULL,
	"reward_cop" bigint DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "gifts_claim_code_unique" UNIQUE("claim_code")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"operation_id" uuid NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"apple_refresh_token" text,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "venue_invoices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"document_type" text NOT NULL,
	"cufe" text NOT NULL,
	"credited_cufe" text,
	"invoice_number" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"business_date" date NOT NULL,
	"issuer_tax_id" text NOT NULL,
	"buyer_id" text NOT NULL,
	"currency" text NOT NULL,
	"total_cop" integer NOT NULL,
	"breakdown" jsonb NOT NULL,
	"tax_status" text NOT NULL,
	"is_test_environment" boolean NOT NULL,
	"uploader_id" uuid NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "venue_invoices_cufe_unique" UNIQUE("cufe")
);
--> statement-breakpoint
CREATE TABLE "ledger_transfers" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_transfers_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" text NOT NULL,
	"unit" text NOT NULL,
	"amount" integer NOT NULL,
	"source_kind" text NOT NULL,
	"source_id" uuid,
	"destination_kind" text NOT NULL,
	"destination_id" uuid,
	"user_id" uuid,
	"venue_id" uuid,
	"ref_type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_transfers_positive_amount" CHECK ("ledger_transfers"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "outgoing_mails" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"recipient" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"actor_id" uuid,
	"content" jsonb NOT NULL,
	"deduplication_key" text,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"item" jsonb NOT NULL,
	"total_cop" integer NOT NULL,
	"paid_balance" integer NOT NULL,
	"paid_coins" integer NOT NULL,
	"paid_card" integer NOT NULL,
	"coins_earned" integer NOT NULL,
	"status" text NOT NULL,
	"failure_code" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_windows" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"cufe" text NOT NULL,
	"invoice_number" text,
	"issuer_tax_id" text NOT NULL,
	"buyer_id" text,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"has_issue_time" boolean NOT NULL,
	"business_date" date NOT NULL,
	"total_cop" integer NOT NULL,
	"claim_status" text NOT NULL,
	"claimed_by_scan" boolean NOT NULL,
	"claimed_at" timestamp (3) with time zone NOT NULL,
	"rejection_code" text,
	"rejected_at" timestamp (3) with time zone,
	"coins_awarded" integer DEFAULT 0 NOT NULL,
	"funding_venue_id" uuid
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"date_time" timestamp (3) with time zone NOT NULL,
	"party_size" integer NOT NULL,
	"note" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_entries" (
	"venue_id" uuid NOT NULL,
	"source" text NOT NULL,
	"content" text NOT NULL,
	"vector" "tsvector" GENERATED ALWAYS AS (to_tsvector('simple', stem_search_text(content))) STORED,
	"event_id" uuid,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "past_commission_rates" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "past_commission_rates_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"venue_id" uuid NOT NULL,
	"basis_points" integer NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"amount_cop" integer NOT NULL,
	"reference" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reversed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "settlement_checkpoints" (
	"venue_id" uuid NOT NULL,
	"business_date" date NOT NULL,
	"owed_cop" bigint NOT NULL,
	"first_open_transfer_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "settlement_checkpoints_venue_id_business_date_pk" PRIMARY KEY("venue_id","business_date")
);
--> statement-breakpoint
CREATE TABLE "revoked_ticket_secrets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ticket_id" uuid NOT NULL,
	"qr_secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ticket_type_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"purchase_id" uuid NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"qr_secret" text NOT NULL,
	"used_at" timestamp (3) with time zone,
	"credit_remaining_cop" integer DEFAULT 0 NOT NULL,
	"price_cop" integer NOT NULL,
	"credit_cop" integer NOT NULL,
	"returnable" boolean NOT NULL,
	"return_deadline_hours" integer NOT NULL,
	"date_revision" integer DEFAULT 0 NOT NULL,
	"paid_coins" integer NOT NULL,
	"paid_balance" integer NOT NULL,
	"paid_card" integer NOT NULL,
	CONSTRAINT "tickets_credit_within_grant" CHECK ("tickets"."credit_remaining_cop" between 0 and "tickets"."credit_cop")
);
--> statement-breakpoint
CREATE TABLE "top_ups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"amount_cop" integer NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"failure_code" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "venue_api_keys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"key_suffix" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "venue_api_keys_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "venue_payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"status" text DEFAULT 'paid' NOT NULL,
	"user_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"bill_id" uuid,
	"business_date" date NOT NULL,
	"total_cop" integer NOT NULL,
	"paid_credit" integer NOT NULL,
	"paid_voucher" integer NOT NULL,
	"paid_coins" integer NOT NULL,
	"paid_balance" integer NOT NULL,
	"coins_earned" integer NOT NULL,
	"meets_stamp_minimum" boolean NOT NULL,
	"stamp_earned" boolean NOT NULL,
	"stamp_reward_cop" integer NOT NULL,
	"verified_at" timestamp (3) with time zone,
	"verification_id" uuid,
	"voided_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address" text NOT NULL,
	"neighborhood" text NOT NULL,
	"city" text NOT NULL,
	"hours" jsonb NOT NULL,
	"tags" text[] NOT NULL,
	"description" text NOT NULL,
	"arrival_notes" text NOT NULL,
	"photo_urls" text[] NOT NULL,
	"accepts_reservations" boolean NOT NULL,
	"stamp_goal" integer NOT NULL,
	"stamp_minimum_cop" integer NOT NULL,
	"stamp_reward_cop" integer NOT NULL,
	"tax_id" text NOT NULL,
	"commission_basis_points" integer NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"normalized_name" text GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
	"normalized_city" text GENERATED ALWAYS AS (normalize_search_text(city)) STORED,
	"normalized_neighborhood" text GENERATED ALWAYS AS (normalize_search_text(neighborhood)) STORED,
	"normalized_address" text GENERATED ALWAYS AS (normalize_address(address)) STORED,
	"position" "cube" GENERATED ALWAYS AS (to_earth_position(lat, lng)) STORED,
	"open_minutes" "int4multirange" GENERATED ALWAYS AS (to_open_minutes(hours)) STORED
);
--> statement-breakpoint
CREATE TABLE "voucher_scans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"voucher_id" uuid NOT NULL,
	"time_step" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"redeemed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "vouchers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"qr_secret" text NOT NULL,
	"purchased_cop" bigint DEFAULT 0 NOT NULL,
	"reward_cop" bigint DEFAULT 0 NOT NULL,
	"stamps" integer DEFAULT 0 NOT NULL,
	"stamp_dates" text[] DEFAULT '{}' NOT NULL,
	"completed_cards" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"unrecovered_reward_cop" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "vouchers_not_negative" CHECK (least("vouchers"."purchased_cop", "vouchers"."reward_cop", "vouchers"."stamps", "vouchers"."unrecovered_reward_cop") >= 0)
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"balance_cop" bigint DEFAULT 0 NOT NULL,
	"confirmed_coins" bigint DEFAULT 0 NOT NULL,
	"pending_coins" bigint DEFAULT 0 NOT NULL,
	"held_balance_cop" integer DEFAULT 0 NOT NULL,
	"held_coins" integer DEFAULT 0 NOT NULL,
	"pending_top_up_cop" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "wallets_balance_covers_holds" CHECK ("wallets"."balance_cop" >= "wallets"."held_balance_cop"),
	CONSTRAINT "wallets_not_negative" CHECK (least("wallets"."pending_coins", "wallets"."held_balance_cop", "wallets"."held_coins", "wallets"."pending_top_up_cop") >= 0)
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_staff_venue_id_venues_id_fk" FOREIGN KEY ("staff_venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_payments" ADD CONSTRAINT "card_payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offline_admissions" ADD CONSTRAINT "offline_admissions_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offline_admissions" ADD CONSTRAINT "offline_admissions_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offline_admissions" ADD CONSTRAINT "offline_admissions_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "failed_ticket_refunds" ADD CONSTRAINT "failed_ticket_refunds_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_cancellations" ADD CONSTRAINT "pending_cancellations_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_types" ADD CONSTRAINT "ticket_types_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gifts" ADD CONSTRAINT "gifts_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gifts" ADD CONSTRAINT "gifts_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_invoices" ADD CONSTRAINT "venue_invoices_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outgoing_mails" ADD CONSTRAINT "outgoing_mails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_commission_rates" ADD CONSTRAINT "past_commission_rates_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlement_checkpoints" ADD CONSTRAINT "settlement_checkpoints_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revoked_ticket_secrets" ADD CONSTRAINT "revoked_ticket_secrets_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_ticket_type_id_ticket_types_id_fk" FOREIGN KEY ("ticket_type_id") REFERENCES "public"."ticket_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "top_ups" ADD CONSTRAINT "top_ups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_api_keys" ADD CONSTRAINT "venue_api_keys_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_payments" ADD CONSTRAINT "venue_payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_payments" ADD CONSTRAINT "venue_payments_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_payments" ADD CONSTRAINT "venue_payments_bill_id_bills_id_fk" FOREIGN KEY ("bill_id") REFERENCES "public"."bills"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voucher_scans" ADD CONSTRAINT "voucher_scans_voucher_id_vouchers_id_fk" FOREIGN KEY ("voucher_id") REFERENCES "public"."vouchers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_id_number_index" ON "users" USING btree ("id_number");--> statement-breakpoint
CREATE INDEX "users_phone_index" ON "users" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "users_staff_venue_index" ON "users" USING btree ("staff_venue_id","id") WHERE "users"."staff_venue_id" is not null;--> statement-breakpoint
CREATE INDEX "users_erasure_due_index" ON "users" USING btree ("erasure_due_at") WHERE "users"."erasure_due_at" is not null;--> statement-breakpoint
CREATE INDEX "users_erased_index" ON "users" USING btree ("id") WHERE "users"."erased_at" is not null;--> statement-breakpoint
CREATE INDEX "audit_entries_venue_index" ON "audit_entries" USING btree ("venue_id","id");--> statement-breakpoint
CREATE INDEX "card_payments_status_index" ON "card_payments" USING btree ("status","expires_at");--> statement-breakpoint
CREATE INDEX "card_payments_poll_index" ON "card_payments" USING btree ("next_poll_at") WHERE "card_payments"."next_poll_at" is not null;--> statement-breakpoint
CREATE INDEX "offline_admissions_event_conflict_index" ON "offline_admissions" USING btree ("event_id","id") WHERE "offline_admissions"."conflict_reason" is not null;--> statement-breakpoint
CREATE INDEX "offline_admissions_venue_conflict_index" ON "offline_admissions" USING btree ("venue_id","uploaded_at") WHERE "offline_admissions"."conflict_reason" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "email_codes_user_purpose_index" ON "email_codes" USING btree ("user_id","purpose");--> statement-breakpoint
CREATE INDEX "events_venue_index" ON "events" USING btree ("venue_id","ends_at");--> statement-breakpoint
CREATE INDEX "events_ends_at_index" ON "events" USING btree ("ends_at","starts_at");--> statement-breakpoint
CREATE INDEX "events_start_index" ON "events" USING btree ("starts_at","id");--> statement-breakpoint
CREATE INDEX "events_duration_index" ON "events" USING btree (("ends_at" - "starts_at"));--> statement-breakpoint
CREATE INDEX "ticket_types_event_index" ON "ticket_types" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "gifts_sender_index" ON "gifts" USING btree ("from_user_id","id");--> statement-breakpoint
CREATE INDEX "gifts_recipient_index" ON "gifts" USING btree ("to_user_id");--> statement-breakpoint
CREATE INDEX "gifts_contact_index" ON "gifts" USING btree ("to_contact");--> statement-breakpoint
CREATE INDEX "gifts_pending_index" ON "gifts" USING btree ("expires_at") WHERE "gifts"."status" = 'sent';--> statement-breakpoint
CREATE UNIQUE INDEX "gifts_pending_ticket_index" ON "gifts" USING btree ("item_id") WHERE "gifts"."status" = 'sent' and "gifts"."item_type" = 'ticket';--> statement-breakpoint
CREATE INDEX "identities_user_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "venue_invoices_buyer_index" ON "venue_invoices" USING btree ("business_date","buyer_id");--> statement-breakpoint
CREATE INDEX "venue_invoices_credited_cufe_index" ON "venue_invoices" USING btree ("credited_cufe");--> statement-breakpoint
CREATE INDEX "ledger_transfers_user_index" ON "ledger_transfers" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "ledger_transfers_venue_index" ON "ledger_transfers" USING btree ("venue_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "notifications_created_at_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_deduplication_index" ON "notifications" USING btree ("user_id","deduplication_key");--> statement-breakpoint
CREATE INDEX "photos_venue_index" ON "photos" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "purchases_user_index" ON "purchases" USING btree ("user_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "purchases_one_pending_index" ON "purchases" USING btree ("user_id",("item" ->> 'kind')) WHERE "purchases"."status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "receipts_held_cufe_index" ON "receipts" USING btree ("cufe") WHERE "receipts"."claim_status" <> 'rejected';--> statement-breakpoint
CREATE INDEX "receipts_rejected_cufe_index" ON "receipts" USING btree ("cufe") WHERE "receipts"."claim_status" = 'rejected';--> statement-breakpoint
CREATE INDEX "receipts_user_index" ON "receipts" USING btree ("user_id","issued_at","id");--> statement-breakpoint
CREATE INDEX "receipts_venue_index" ON "receipts" USING btree ("venue_id","claim_status","id");--> statement-breakpoint
CREATE INDEX "receipts_status_index" ON "receipts" USING btree ("claim_status","id");--> statement-breakpoint
CREATE INDEX "receipts_business_date_index" ON "receipts" USING btree ("business_date","user_id");--> statement-breakpoint
CREATE INDEX "reservations_user_index" ON "reservations" USING btree ("user_id","date_time","id");--> statement-breakpoint
CREATE INDEX "reservations_venue_index" ON "reservations" USING btree ("venue_id","date_time","id");--> statement-breakpoint
CREATE INDEX "reservations_pending_index" ON "reservations" USING btree ("date_time") WHERE "reservations"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "search_entries_vector_index" ON "search_entries" USING gin ("vector") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "search_entries_venue_index" ON "search_entries" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "search_entries_event_index" ON "search_entries" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "search_words_trigram_index" ON "search_words" USING gist ("word" gist_trgm_ops);--> statement-breakpoint
CREATE INDEX "past_commission_rates_venue_index" ON "past_commission_rates" USING btree ("venue_id","ended_at","id");--> statement-breakpoint
CREATE INDEX "payouts_venue_index" ON "payouts" USING btree ("venue_id","id");--> statement-breakpoint
CREATE INDEX "revoked_ticket_secrets_ticket_index" ON "revoked_ticket_secrets" USING btree ("ticket_id","id");--> statement-breakpoint
CREATE INDEX "tickets_owner_index" ON "tickets" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "tickets_event_index" ON "tickets" USING btree ("event_id","id");--> statement-breakpoint
CREATE INDEX "tickets_purchase_index" ON "tickets" USING btree ("purchase_id");--> statement-breakpoint
CREATE INDEX "tickets_credit_index" ON "tickets" USING btree ("event_id") WHERE "tickets"."credit_remaining_cop" > 0;--> statement-breakpoint
CREATE INDEX "top_ups_user_index" ON "top_ups" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "venue_api_keys_venue_index" ON "venue_api_keys" USING btree ("venue_id","id");--> statement-breakpoint
CREATE INDEX "venue_payments_user_index" ON "venue_payments" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "venue_payments_venue_index" ON "venue_payments" USING btree ("venue_id","id");--> statement-breakpoint
CREATE INDEX "venue_payments_date_index" ON "venue_payments" USING btree ("venue_id","business_date","id");--> statement-breakpoint
CREATE UNIQUE INDEX "venue_payments_bill_index" ON "venue_payments" USING btree ("bill_id");--> statement-breakpoint
CREATE INDEX "venues_name_index" ON "venues" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "venues_normalized_name_index" ON "venues" USING btree ("normalized_name","id");--> statement-breakpoint
CREATE INDEX "venues_city_index" ON "venues" USING btree ("normalized_city","normalized_name","id");--> statement-breakpoint
CREATE INDEX "venues_neighborhood_index" ON "venues" USING btree ("normalized_neighborhood");--> statement-breakpoint
CREATE INDEX "venues_area_index" ON "venues" USING btree ("city","neighborhood","lat","lng") WHERE "venues"."status" = 'active';--> statement-breakpoint
CREATE INDEX "venues_name_trigram_index" ON "venues" USING gin ("normalized_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "venues_address_trigram_index" ON "venues" USING gin ("normalized_address" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "venues_position_index" ON "venues" USING gist ("position");--> statement-breakpoint
CREATE INDEX "venues_tax_id_index" ON "venues" USING btree ("tax_id");--> statement-breakpoint
CREATE UNIQUE INDEX "voucher_scans_code_index" ON "voucher_scans" USING btree ("voucher_id","time_step");--> statement-breakpoint
CREATE UNIQUE INDEX "vouchers_owner_venue_index" ON "vouchers" USING btree ("owner_id","venue_id");