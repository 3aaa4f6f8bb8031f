CREATE TABLE `attachments` (
	`id` text NOT NULL,
	`message_id` text NOT NULL,
	`position` integer NOT NULL,
	`kind` text NOT NULL,
	`file_name` text NOT NULL,
	`local_path` text NOT NULL,
	`mime_type` text NOT NULL,
	`bytes` integer NOT NULL,
	`width` integer,
	`height` integer,
	`signature` text,
	PRIMARY KEY(`message_id`, `id`),
	FOREIGN KEY (`message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `conversations` (
	`id` text PRIMARY KEY NOT NULL,
	`mode` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`title` text NOT NULL,
	`search_text` text NOT NULL,
	`instructions` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `conversations_by_update` ON `conversations` (`updated_at`,`id`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`conversation_id` text PRIMARY KEY NOT NULL,
	`new_conversation_mode` text,
	`text` text NOT NULL,
	`instructions` text NOT NULL,
	`attachments` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`thread_id` text NOT NULL,
	`prompt_group_id` text NOT NULL,
	`role` text NOT NULL,
	`provider_id` text NOT NULL,
	`model_id` text NOT NULL,
	`status` text NOT NULL,
	`attempt_id` text,
	`finish_reason` text,
	`error_kind` text,
	`error_message` text,
	`retry_at` integer,
	`input_tokens` integer,
	`output_tokens` integer,
	`cached_input_tokens` integer,
	`reasoning_tokens` integer,
	`image_output_tokens` integer,
	`cost_nano_usd` integer,
	`is_usage_estimated` integer DEFAULT false NOT NULL,
	`price` text,
	`first_token_ms` integer,
	`reasoning_ms` integer,
	`duration_ms` integer,
	`omitted_file_count` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	`search_text` text DEFAULT '' NOT NULL,
	`text` text DEFAULT '' NOT NULL,
	`reasoning_text` text DEFAULT '' NOT NULL,
	`signature` text,
	`replaced_reply` text,
	FOREIGN KEY (`thread_id`) REFERENCES `threads`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`prompt_group_id`) REFERENCES `turns`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `messages_by_turn` ON `messages` (`prompt_group_id`,`thread_id`,`role`);--> statement-breakpoint
CREATE INDEX `messages_by_thread` ON `messages` (`thread_id`);--> statement-breakpoint
CREATE INDEX `messages_by_status` ON `messages` (`status`);--> statement-breakpoint
CREATE TABLE `models` (
	`provider_id` text NOT NULL,
	`model_id` text NOT NULL,
	`position` integer NOT NULL,
	`display_name` text NOT NULL,
	`supports_images_in` integer NOT NULL,
	`supports_images_out` integer NOT NULL,
	`supports_pdf_in` integer NOT NULL,
	`is_image_only` integer NOT NULL,
	`json_mode` text NOT NULL,
	`reasoning_mode` text NOT NULL,
	`max_output_tokens` integer,
	`listed_price` text,
	PRIMARY KEY(`provider_id`, `model_id`)
);
--> statement-breakpoint
CREATE TABLE `syntheses` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`prompt_group_id` text NOT NULL,
	`provider_id` text NOT NULL,
	`model_id` text NOT NULL,
	`input_tokens` integer NOT NULL,
	`output_tokens` integer NOT NULL,
	`cost_nano_usd` integer,
	`is_usage_estimated` integer DEFAULT false NOT NULL,
	`is_unstructured` integer NOT NULL,
	`created_at` integer NOT NULL,
	`sources` text NOT NULL,
	`consensus` text NOT NULL,
	`disagreements` text NOT NULL,
	`unique_claims` text NOT NULL,
	`questionable` text NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`prompt_group_id`) REFERENCES `turns`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `syntheses_by_turn` ON `syntheses` (`prompt_group_id`);--> statement-breakpoint
CREATE INDEX `syntheses_by_conversation` ON `syntheses` (`conversation_id`);--> statement-breakpoint
CREATE TABLE `threads` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`provider_id` text NOT NULL,
	`model_id` text NOT NULL,
	`position` integer NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `threads_by_conversation` ON `threads` (`conversation_id`,`position`);--> statement-breakpoint
CREATE TABLE `turns` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`position` integer NOT NULL,
	`preferred_message_id` text,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `turns_by_conversation` ON `turns` (`conversation_id`,`position`);--> statement-breakpoint
CREATE INDEX `turns_by_preference` ON `turns` (`preferred_message_id`);--> statement-breakpoint
CREATE TABLE `usage_records` (
	`id` integer PRIMARY KEY NOT NULL,
	`attempt_id` text NOT NULL,
	`conversation_id` text,
	`kind` text NOT NULL,
	`provider_id` text NOT NULL,
	`model_id` text NOT NULL,
	`input_tokens` integer NOT NULL,
	`output_tokens` integer NOT NULL,
	`cost_nano_usd` integer,
	`is_usage_estimated` integer DEFAULT false NOT NULL,
	`at` integer NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `usage_records_attemptId_unique` ON `usage_records` (`attempt_id`);--> statement-breakpoint
CREATE INDEX `usage_by_time` ON `usage_records` (`at`);--> statement-breakpoint
CREATE INDEX `usage_by_conversation` ON `usage_records` (`conversation_id`);--> statement-breakpoint
CREATE INDEX `usage_by_model` ON `usage_records` (`provider_id`,`model_id`);--> statement-breakpoint
CREATE TABLE `user_prices` (
	`provider_id` text NOT NULL,
	`model_id` text NOT NULL,
	`input_per_m_tok` real NOT NULL,
	`output_per_m_tok` real NOT NULL,
	PRIMARY KEY(`provider_id`, `model_id`)
);
