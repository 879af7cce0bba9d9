CREATE TABLE `animations` (
	`id` text PRIMARY KEY NOT NULL,
	`exercise_id` text NOT NULL,
	`version` integer NOT NULL,
	`origin` text NOT NULL,
	`feedback` text,
	`created_at` text NOT NULL,
	`still_pose` text NOT NULL,
	`data` text NOT NULL,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `animations_exercise_version` ON `animations` (`exercise_id`,`version`);--> statement-breakpoint
CREATE TABLE `catalog_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`version` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `circuit_items` (
	`id` text PRIMARY KEY NOT NULL,
	`circuit_id` text NOT NULL,
	`position` integer NOT NULL,
	`exercise_id` text NOT NULL,
	`mode` text NOT NULL,
	`value` integer NOT NULL,
	`rest_after_sec` integer NOT NULL,
	`each_side` integer NOT NULL,
	`step_per_round` integer NOT NULL,
	`note` text NOT NULL,
	FOREIGN KEY (`circuit_id`) REFERENCES `circuits`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE restrict
);
--> statement-breakpoint
CREATE UNIQUE INDEX `circuit_items_circuit_position` ON `circuit_items` (`circuit_id`,`position`);--> statement-breakpoint
CREATE INDEX `circuit_items_exercise` ON `circuit_items` (`exercise_id`);--> statement-breakpoint
CREATE TABLE `circuits` (
	`id` text PRIMARY KEY NOT NULL,
	`program_id` text NOT NULL,
	`position` integer NOT NULL,
	`name` text NOT NULL,
	`rounds` integer NOT NULL,
	`rest_between_rounds_sec` integer NOT NULL,
	`rest_after_circuit_sec` integer,
	FOREIGN KEY (`program_id`) REFERENCES `programs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `circuits_program_position` ON `circuits` (`program_id`,`position`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`program_id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`name` text NOT NULL,
	`aliases` text NOT NULL,
	`muscle_group` text NOT NULL,
	`default_mode` text NOT NULL,
	`default_value` integer NOT NULL,
	`description` text NOT NULL,
	`cues` text NOT NULL,
	`traits` text,
	`animation_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `programs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`folded_name` text NOT NULL,
	`estimated_sec` integer NOT NULL,
	`origin` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `programs_updated_at` ON `programs` (`updated_at`);--> statement-breakpoint
CREATE TABLE `session_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`program_id` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text NOT NULL,
	`completed_count` integer NOT NULL,
	`skipped_count` integer NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `session_logs_started_at` ON `session_logs` (`started_at`);--> statement-breakpoint
CREATE INDEX `session_logs_program` ON `session_logs` (`program_id`,`started_at`,`status`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`language` text NOT NULL,
	`sound_on` integer NOT NULL,
	`default_rest_sec` integer NOT NULL,
	`disclaimer_seen` integer NOT NULL,
	`ai_provider` text,
	`ai_models` text NOT NULL,
	`generator_choices` text
);
