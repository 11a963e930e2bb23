CREATE TABLE "blobs" (
	"senderCode" text NOT NULL,
	"recipientCode" text NOT NULL,
	"counter" numeric(20, 0) NOT NULL,
	"nonce" text NOT NULL,
	"ciphertext" text NOT NULL,
	"updatedAt" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blobs_senderCode_recipientCode_pk" PRIMARY KEY("senderCode","recipientCode")
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"code" text PRIMARY KEY NOT NULL,
	"keyPublic" text NOT NULL,
	"verifier" text NOT NULL,
	"seenAt" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "entries_verifier_unique" UNIQUE("verifier")
);
--> statement-breakpoint
ALTER TABLE "blobs" ADD CONSTRAINT "blobs_senderCode_entries_code_fk" FOREIGN KEY ("senderCode") REFERENCES "public"."entries"("code") ON DELETE cascade ON UPDATE no action;