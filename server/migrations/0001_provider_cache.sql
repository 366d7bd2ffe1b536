CREATE TABLE "provider_cache" (
	"cache_name" text NOT NULL,
	"key" text NOT NULL,
	"value" json NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "provider_cache_cache_name_key_pk" PRIMARY KEY("cache_name","key")
);
--> statement-breakpoint
CREATE INDEX "provider_cache_expires_at_index" ON "provider_cache" USING btree ("expires_at");