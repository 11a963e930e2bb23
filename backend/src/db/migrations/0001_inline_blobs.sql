-- A usual blob is just past the 2 KB at which PostgreSQL would try to compress
-- it and then move it to a second table. Ciphertext does not compress.
ALTER TABLE "blobs" SET (toast_tuple_target = 8160);
