CREATE SEQUENCE "public"."member_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 10000001 CACHE 1;--> statement-breakpoint
CREATE TABLE "allowances" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "barred_logins" (
	"login_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_token_hash" text,
	"refreshed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"login" text,
	"password_hash" text,
	"role" text NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"member_no" text DEFAULT 'VS' || nextval('member_numbers'),
	"staff_name" text,
	"vendor_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_active_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_login" UNIQUE("login"),
	CONSTRAINT "users_member_no" UNIQUE("member_no")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"centre_id" text NOT NULL,
	"slot_start" timestamp (3) with time zone NOT NULL,
	"state" text NOT NULL,
	"walk_in" boolean DEFAULT false NOT NULL,
	"outcome" text,
	"cancelled_by" text,
	"staff_note" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "centres" (
	"id" text PRIMARY KEY NOT NULL,
	"city" text NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"hours" jsonb NOT NULL,
	"closed_dates" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"rooms" jsonb DEFAULT '["A","B","C"]'::jsonb NOT NULL,
	"slot_capacity" smallint DEFAULT 2 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"accepted" boolean DEFAULT false NOT NULL,
	"requester_id" uuid,
	"introduced" boolean DEFAULT false NOT NULL,
	"active_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"revision" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"edited" boolean DEFAULT false NOT NULL,
	"kind" text NOT NULL,
	"text" text,
	"search_text" text,
	"photo" jsonb,
	"reply_to" jsonb,
	"reactions" jsonb,
	"caution" text,
	CONSTRAINT "messages_conversation_id_seq_pk" PRIMARY KEY("conversation_id","seq"),
	CONSTRAINT "messages_client_id" UNIQUE("sender_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "chat_seats" (
	"conversation_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"peer_id" uuid NOT NULL,
	"peer_nickname" text,
	"peer_deleted" boolean DEFAULT false NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"opened" boolean DEFAULT false NOT NULL,
	"dismissed" boolean DEFAULT false NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	"archived_seq" integer,
	"read_seq" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "chat_seats_conversation_id_member_id_pk" PRIMARY KEY("conversation_id","member_id"),
	CONSTRAINT "chat_seats_pair" UNIQUE("member_id","peer_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"theme" text NOT NULL,
	"indoor" boolean NOT NULL,
	"venue" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"fee_twd" integer NOT NULL,
	"capacity_male" integer NOT NULL,
	"capacity_female" integer NOT NULL,
	"verified_only" boolean NOT NULL,
	"state" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"gender" text NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "registrations_once" UNIQUE("user_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "introduction_events" (
	"position" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "introduction_events_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"introduction_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"reason" text NOT NULL,
	"version" integer NOT NULL,
	"centre_id" text NOT NULL,
	"room" text NOT NULL,
	"meeting_at" timestamp (3) with time zone NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "introduction_sides" (
	"introduction_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"state" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"nickname" text,
	"answer" text,
	"reason" text NOT NULL,
	"wants_move" boolean NOT NULL,
	"arrived_at" timestamp (3) with time zone,
	"no_show" boolean NOT NULL,
	"feedback" jsonb,
	CONSTRAINT "introduction_sides_introduction_id_user_id_pk" PRIMARY KEY("introduction_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "introductions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"partner_id" uuid NOT NULL,
	"matchmaker_id" uuid NOT NULL,
	"centre_id" text NOT NULL,
	"room" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"minutes" smallint NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"room_free_at" timestamp (3) with time zone NOT NULL,
	"note" text NOT NULL,
	"state" text NOT NULL,
	"version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"respond_by" timestamp (3) with time zone NOT NULL,
	"lapses_at" timestamp (3) with time zone NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"move_asked_at" timestamp (3) with time zone,
	"displaced_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"end_reason" text,
	"ended_by" uuid,
	"mutual_at" timestamp (3) with time zone,
	"seconds_waited" integer,
	CONSTRAINT "introductions_schedule" UNIQUE("id","state","at","ends_at")
);
--> statement-breakpoint
CREATE TABLE "match_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"centre_id" text NOT NULL,
	"notes" text NOT NULL,
	"availability" text[] NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"owner_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"claimed_at" timestamp (3) with time zone,
	"waiting_since" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"closed_reason" text
);
--> statement-breakpoint
CREATE TABLE "matchmaker_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "request_candidates" (
	"request_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"member_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "request_candidates_request_id_kind_member_id_pk" PRIMARY KEY("request_id","kind","member_id")
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"slot" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "positions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profile_views" (
	"viewer_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profile_views_viewer_id_target_id_pk" PRIMARY KEY("viewer_id","target_id")
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"actor_id" uuid NOT NULL,
	"member_id" uuid,
	"action" text NOT NULL,
	"details" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "name_endings" (
	"ending" text NOT NULL,
	"start" smallint NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "name_endings_ending_start_user_id_pk" PRIMARY KEY("ending","start","user_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"source" text NOT NULL,
	"reason" text NOT NULL,
	"details" text NOT NULL,
	"evidence" jsonb NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"decisions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"picture" jsonb,
	"published_at" timestamp (3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"params" jsonb NOT NULL,
	"about_member_id" uuid,
	"once_key" text,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "perk_questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "perk_questions_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"perk_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"reply" text,
	"replied_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "perks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vendor_name" text NOT NULL,
	"vendor_key" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"valid_until" date NOT NULL,
	"published" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"thumbhash" text NOT NULL,
	"holders" text[] DEFAULT '{}' NOT NULL,
	"purge_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "criteria" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"age_min" smallint NOT NULL,
	"age_max" smallint NOT NULL,
	"height_min" smallint NOT NULL,
	"height_max" smallint NOT NULL,
	"educations" text[] NOT NULL,
	"cities" text[] NOT NULL,
	"zodiacs" text[] NOT NULL,
	"must_haves" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"nickname" text NOT NULL,
	"search_name" text NOT NULL,
	"gender" text NOT NULL,
	"birth_date" date NOT NULL,
	"zodiac" text NOT NULL,
	"height_cm" smallint NOT NULL,
	"education" text NOT NULL,
	"city" text NOT NULL,
	"bio" text NOT NULL,
	"photos" jsonb NOT NULL,
	"verification" text DEFAULT 'unverified' NOT NULL,
	"verification_reason" text,
	"verified_at" timestamp (3) with time zone,
	"verified_centre_id" text,
	"popularity" integer DEFAULT 0 NOT NULL,
	"listed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"show_nearby" boolean DEFAULT false NOT NULL,
	"show_in_ranking" boolean DEFAULT true NOT NULL,
	"open_to_introductions" boolean DEFAULT true NOT NULL,
	"notify_messages" boolean DEFAULT true NOT NULL,
	"notify_suggestions" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" text PRIMARY KEY NOT NULL,
	"answer" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_target_id_pk" PRIMARY KEY("follower_id","target_id")
);
--> statement-breakpoint
CREATE TABLE "list_entries" (
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"target_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "list_entries_owner_id_kind_target_id_pk" PRIMARY KEY("owner_id","kind","target_id")
);
--> statement-breakpoint
CREATE TABLE "candidates" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"traits" bigint NOT NULL,
	"wants" bigint NOT NULL,
	"shuffle" integer NOT NULL,
	"known_active_at" timestamp (3) with time zone NOT NULL,
	"birth_date" date NOT NULL,
	"segment" smallint NOT NULL,
	"height_cm" smallint NOT NULL,
	"age_min" smallint NOT NULL,
	"age_max" smallint NOT NULL,
	"height_min" smallint NOT NULL,
	"height_max" smallint NOT NULL,
	"must_haves" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exposures" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"weight" real NOT NULL,
	"weighed_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passes" (
	"owner_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "passes_owner_id_target_id_pk" PRIMARY KEY("owner_id","target_id")
);
--> statement-breakpoint
CREATE TABLE "suggestion_lists" (
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"member_ids" uuid[] NOT NULL,
	"seen_ids" uuid[] NOT NULL,
	"chosen_by" text NOT NULL,
	CONSTRAINT "suggestion_lists_user_id_day_pk" PRIMARY KEY("user_id","day")
);
--> statement-breakpoint
CREATE TABLE "ticket_messages" (
	"position" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ticket_messages_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"ticket_id" uuid NOT NULL,
	"from" text NOT NULL,
	"text" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"body" text NOT NULL,
	"screenshot" jsonb,
	"state" text NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_seats" ADD CONSTRAINT "chat_seats_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_seats" ADD CONSTRAINT "chat_seats_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_seats" ADD CONSTRAINT "chat_seats_peer_id_users_id_fk" FOREIGN KEY ("peer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "introduction_events" ADD CONSTRAINT "introduction_events_introduction_id_introductions_id_fk" FOREIGN KEY ("introduction_id") REFERENCES "public"."introductions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "introduction_sides" ADD CONSTRAINT "introduction_sides_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "introduction_sides" ADD CONSTRAINT "introduction_sides_schedule" FOREIGN KEY ("introduction_id","state","at","ends_at") REFERENCES "public"."introductions"("id","state","at","ends_at") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "introductions" ADD CONSTRAINT "introductions_request_id_match_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."match_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "introductions" ADD CONSTRAINT "introductions_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "introductions" ADD CONSTRAINT "introductions_partner_id_users_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "introductions" ADD CONSTRAINT "introductions_matchmaker_id_users_id_fk" FOREIGN KEY ("matchmaker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_requests" ADD CONSTRAINT "match_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_requests" ADD CONSTRAINT "match_requests_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matchmaker_notes" ADD CONSTRAINT "matchmaker_notes_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matchmaker_notes" ADD CONSTRAINT "matchmaker_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_candidates" ADD CONSTRAINT "request_candidates_request_id_match_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."match_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_candidates" ADD CONSTRAINT "request_candidates_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "positions" ADD CONSTRAINT "positions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_views" ADD CONSTRAINT "profile_views_viewer_id_users_id_fk" FOREIGN KEY ("viewer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_views" ADD CONSTRAINT "profile_views_target_id_users_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_id_users_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "perk_questions" ADD CONSTRAINT "perk_questions_perk_id_perks_id_fk" FOREIGN KEY ("perk_id") REFERENCES "public"."perks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "perk_questions" ADD CONSTRAINT "perk_questions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "criteria" ADD CONSTRAINT "criteria_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_target_id_users_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_entries" ADD CONSTRAINT "list_entries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_entries" ADD CONSTRAINT "list_entries_target_id_users_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_target_id_users_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suggestion_lists" ADD CONSTRAINT "suggestion_lists_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_employees" ON "users" USING btree ("role") WHERE role <> 'member';--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_active" ON "bookings" USING btree ("user_id") WHERE state in ('requested', 'confirmed');--> statement-breakpoint
CREATE INDEX "bookings_active" ON "bookings" USING btree ("slot_start","id") WHERE state in ('requested', 'confirmed');--> statement-breakpoint
CREATE INDEX "bookings_by_time" ON "bookings" USING btree ("slot_start","id");--> statement-breakpoint
CREATE INDEX "bookings_by_member" ON "bookings" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_edited" ON "messages" USING btree ("conversation_id","revision") WHERE edited;--> statement-breakpoint
CREATE INDEX "chat_seats_naming_deleted" ON "chat_seats" USING btree ("conversation_id") WHERE peer_deleted and peer_nickname is not null;--> statement-breakpoint
CREATE INDEX "events_by_start" ON "events" USING btree ("start_at","id");--> statement-breakpoint
CREATE INDEX "registrations_seats" ON "registrations" USING btree ("event_id","gender","state");--> statement-breakpoint
CREATE INDEX "introduction_events_by_introduction" ON "introduction_events" USING btree ("introduction_id","position");--> statement-breakpoint
CREATE INDEX "introduction_sides_by_user" ON "introduction_sides" USING btree ("user_id","at","introduction_id");--> statement-breakpoint
CREATE INDEX "introduction_sides_named" ON "introduction_sides" USING btree ("at") WHERE nickname is not null;--> statement-breakpoint
CREATE INDEX "introductions_by_request" ON "introductions" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "introductions_by_centre" ON "introductions" USING btree ("centre_id","at");--> statement-breakpoint
CREATE INDEX "introductions_by_proposal" ON "introductions" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "introductions_live" ON "introductions" USING btree ("at") WHERE state in ('proposed', 'accepted');--> statement-breakpoint
CREATE UNIQUE INDEX "match_requests_one_live" ON "match_requests" USING btree ("user_id") WHERE state <> 'closed';--> statement-breakpoint
CREATE INDEX "match_requests_by_user" ON "match_requests" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "match_requests_new" ON "match_requests" USING btree ("waiting_since","id") WHERE state = 'open' and owner_id is null;--> statement-breakpoint
CREATE INDEX "match_requests_claimed" ON "match_requests" USING btree ("waiting_since","id") WHERE state = 'open' and owner_id is not null;--> statement-breakpoint
CREATE INDEX "match_requests_by_owner" ON "match_requests" USING btree ("owner_id","waiting_since","id") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "matchmaker_notes_by_member" ON "matchmaker_notes" USING btree ("member_id","at");--> statement-breakpoint
CREATE INDEX "request_candidates_by_member" ON "request_candidates" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "positions_by_age" ON "positions" USING btree ("at");--> statement-breakpoint
CREATE INDEX "profile_views_by_target" ON "profile_views" USING btree ("target_id","at","viewer_id");--> statement-breakpoint
CREATE INDEX "audit_log_by_time" ON "audit_log" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "audit_log_by_member" ON "audit_log" USING btree ("member_id","at","id");--> statement-breakpoint
CREATE INDEX "reports_queue" ON "reports" USING btree ("state","at","id");--> statement-breakpoint
CREATE INDEX "reports_by_target" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "news_by_creation" ON "news" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "news_published" ON "news" USING btree ("published_at","id") WHERE published_at is not null;--> statement-breakpoint
CREATE INDEX "notifications_by_user" ON "notifications" USING btree ("user_id","created_at","position");--> statement-breakpoint
CREATE INDEX "notifications_about" ON "notifications" USING btree ("about_member_id") WHERE about_member_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_once" ON "notifications" USING btree ("user_id","once_key") WHERE once_key is not null;--> statement-breakpoint
CREATE INDEX "perk_questions_threads" ON "perk_questions" USING btree ("user_id","perk_id","position");--> statement-breakpoint
CREATE INDEX "perk_questions_by_perk" ON "perk_questions" USING btree ("perk_id");--> statement-breakpoint
CREATE INDEX "perk_questions_waiting" ON "perk_questions" USING btree ("position") WHERE reply is null;--> statement-breakpoint
CREATE INDEX "perk_questions_answered" ON "perk_questions" USING btree ("position") WHERE reply is not null;--> statement-breakpoint
CREATE INDEX "perks_by_creation" ON "perks" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "perks_by_vendor" ON "perks" USING btree ("vendor_key");--> statement-breakpoint
CREATE INDEX "photos_by_owner" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "photos_to_purge" ON "photos" USING btree ("purge_at") WHERE purge_at is not null;--> statement-breakpoint
CREATE INDEX "profiles_newest" ON "profiles" USING btree ("created_at","user_id","gender","height_cm","birth_date","city") WHERE listed;--> statement-breakpoint
CREATE INDEX "profiles_by_traits" ON "profiles" USING btree ("gender","city","education","zodiac","height_cm","birth_date") WHERE listed;--> statement-breakpoint
CREATE INDEX "profiles_by_age" ON "profiles" USING btree ("birth_date","gender","height_cm") WHERE listed;--> statement-breakpoint
CREATE INDEX "profiles_by_height" ON "profiles" USING btree ("gender","height_cm","birth_date") WHERE listed;--> statement-breakpoint
CREATE INDEX "profiles_newly_verified" ON "profiles" USING btree ("verified_at","user_id") WHERE listed;--> statement-breakpoint
CREATE INDEX "profiles_ranking" ON "profiles" USING btree ("gender","popularity" DESC NULLS FIRST,"verified_at","user_id") WHERE listed and show_in_ranking;--> statement-breakpoint
CREATE INDEX "profiles_names" ON "profiles" USING btree ("user_id","search_name");--> statement-breakpoint
CREATE INDEX "profiles_hidden" ON "profiles" USING btree ("user_id") WHERE not listed;--> statement-breakpoint
CREATE INDEX "receipts_by_age" ON "receipts" USING btree ("at");--> statement-breakpoint
CREATE INDEX "follows_by_target" ON "follows" USING btree ("target_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "list_entries_by_owner" ON "list_entries" USING btree ("owner_id","kind","created_at","target_id");--> statement-breakpoint
CREATE INDEX "list_entries_by_target" ON "list_entries" USING btree ("target_id","kind","owner_id");--> statement-breakpoint
CREATE INDEX "candidates_by_segment" ON "candidates" USING btree ("segment","shuffle","birth_date","age_min","age_max","height_cm","height_min","height_max","must_haves","traits","wants","user_id","known_active_at");--> statement-breakpoint
CREATE INDEX "passes_by_owner" ON "passes" USING btree ("owner_id","created_at","target_id");--> statement-breakpoint
CREATE INDEX "passes_by_target" ON "passes" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "ticket_messages_threads" ON "ticket_messages" USING btree ("ticket_id","position");--> statement-breakpoint
CREATE INDEX "tickets_queue" ON "tickets" USING btree ("state","since","id");--> statement-breakpoint
CREATE INDEX "tickets_by_member" ON "tickets" USING btree ("user_id","since","id");