-- Up Migration

-- The latest version at which the item's data was the starter library's. At any other version the
-- item counts as edited, also when a server that lacks this column saved it.
ALTER TABLE content_items ADD COLUMN starter_version integer;

-- Ignores an item's position, and what a browser changes when it submits an untouched form: the
-- case of a color and the order of checkboxes.
CREATE FUNCTION compute_item_digest(data jsonb) RETURNS text
LANGUAGE sql STABLE
RETURN left(md5(concat(
  data - '{dayIndex, order, color, servingColor, allergenIds, textures}'::text[],
  lower(data ->> 'color'),
  lower(data ->> 'servingColor'),
  array(
    SELECT value
    FROM jsonb_array_elements_text(coalesce(data -> 'allergenIds', data -> 'textures'))
    ORDER BY value COLLATE "C"
  )
)), 8);

-- Release 1.0 set updated_by on every save, also for a review or a change of status. Such an item
-- is unedited if its digest is among these, which are those of the 1.0 starter library.
UPDATE content_items
SET starter_version = version
WHERE updated_by IS NULL OR compute_item_digest(data) = ANY ('{
  00e8e4e2,00ebc6f4,01197426,01e93d81,02069e3b,021717bb,02a3860e,02e4d3c4,034e694d,04406ecb,
  04cc3d5f,05392d1e,056adaff,05c2c438,06af7100,075d8bae,0863419d,086afbe2,09bf09a1,09ccfb6b,
  0a5cc345,0aea263d,0b3451c1,0b787cd2,0baa73f7,0bc1eb52,0c2b0722,0c4a5904,0c714280,0d049893,
  0e346b2e,0e3a685e,0ecaae14,0f402bab,0f654eaf,0fe0222a,104fbef9,106b5804,1131000d,11bdceb4,
  12114941,127ef05c,12b794ea,12fc7774,13b218d4,13bc75fd,1447ce72,145bb175,149b0b67,14d1d9c2,
  14fb3ca5,150467ab,160f5ea2,162330a1,16603eea,1690981e,16d1dc44,16d9e060,1719293b,171e20f8,
  1764e5a1,1794a557,17a7e2ad,180ce107,190577fb,19f125e4,1a35fb1f,1b5499f0,1b81910b,1bb038d4,
  1bc8fb4e,1be3064d,1c156052,1d1ba438,1d2a12c2,1d41d44f,1eaeaad4,1ebcaeca,1f197e69,1f51ee5d,
  1fa30c49,210a4424,211bb497,219815bc,22023626,22646944,22e34abb,232038ac,232fcfe7,238f1fb2,
  239cd430,270c7cbe,28205940,28b5d9e7,28dfadac,28eb34d3,2a322c88,2a6cc4f1,2ae62319,2ae99e4e,
  2b309067,2b74d686,2b8d1a3a,2be77a1d,2c21bb61,2c9dc9c4,2cb0f1d1,2ce8a9b1,2cec71c3,2d4aae7f,
  2e968470,2ea1f161,3013b6ed,304a164d,30993c54,309bc6c1,309f2506,31149e9a,322ccc2e,3249ac84,
  32cf8d84,330c36fd,331470b1,33e0a3ab,34579030,3566d2ef,365fac51,36777860,379f2b06,37fcbb52,
  38671ee9,38c0d1be,3990394b,3990fbe3,3a28c586,3ab51306,3b389875,3bcb3e59,3db05006,3e403479,
  3e8bdb8b,3ec09e07,3f0fd74c,3f490c20,3f882153,3fa8b35c,3faec755,3fb3651c,3fdab166,405770e8,
  4068f438,4162d05b,41e92e7a,42ca8744,42ea3ba9,433abf36,4374ea17,4451f35d,44d5bf42,45d790c4,
  45f6033d,467f7a6c,46a9b70a,46df7993,47368f2c,476c4567,47c4bbde,493cef2d,4948cf7a,497ddf40,
  49f6e331,4a0a0be3,4a41e4e4,4a5da2c1,4b3b06d5,4b457cdb,4b9876d5,4c4a8da4,4ca2e3d5,4cda292f,
  4cea5b2e,4cf95d2a,4cfb6ef1,4d0106d2,4d7b6952,4dcd9970,4e135c02,4e245ea8,4e8597aa,4efe2068,
  4fd4f7ba,4ffbc556,508290e6,5148373c,51e753ea,520beaf5,5264a053,52740cb8,52e38db3,5476e5a0,
  54b17e12,5519f9a4,558569d1,56392440,56ecc747,57703b11,579ac560,586ae1b4,5898352c,59c48890,
  5a002763,5a3cdad7,5a6c03eb,5b3d6584,5b691203,5b7e3ae5,5ba18223,5c5eb287,5c953fd4,5ca4575e,
  5d1f05a9,5d677e1b,5dde2bc5,5dfef9fa,5ecc3ea0,5f293343,5f3178a1,5f7d15dd,5fd0dd34,5fdb75fc,
  604f1c63,60c901c8,613b22e5,613b9cb2,61b061c2,61c99407,628d0a61,633abb5e,63f0bda5,6467e033,
  659f85bb,65d9cdbd,65fb75ee,66d87b34,67d4d055,6871381c,687f23a1,69096d5b,691b9572,69973e42,
  6aacb2e0,6be25bbf,6be37c9f,6cf18f74,6db8cfba,6dbbd233,6e938335,6f323ae9,6f56c31d,6f634728,
  71b13299,724d67f3,728c6419,72a3fe27,72b5dcd3,7368fb86,7421348f,744a5374,744e04ea,74eb622a,
  7543511e,75917e3a,75c1404b,761563a1,763388ae,76beebeb,77e8e911,77f9faac,78171302,782bc92e,
  789ae578,789e28bb,7981dc09,799d4ff9,79a5e498,79ea380a,7a0ca3cc,7a3fb7b4,7add7b52,7b0039ec,
  7b13d38b,7b3ea1a1,7c39dbd6,7c6e4698,7d3c8476,7d5cc48d,7d7e0cac,7dbbc4c2,7dd8ed12,7e01df26,
  7e6dee3a,7f00a3fd,7f1d3bc4,7ff1a6c6,801e513d,8050f6d8,805ca665,80f92f1e,811f3189,8174d18e,
  82b981be,83a6bcd4,83cfecd8,849e5306,8500ca5c,8529625c,854e482e,85fa80e9,86037b25,87055d05,
  874b3d4b,8875ebd2,895254f9,89f3056d,89fd16d3,8a52cd6f,8b9f9291,8d80e688,8ef707cc,8efdae74,
  8f6a0947,9032af0d,9064a4fc,910500f9,91d539dd,91e86ce1,925852f7,9267c3fe,927eaddd,92eb7a1f,
  92f19b99,9327b241,93ea720d,9416fc10,9449863d,94c1fa03,9553c9bb,966deb2a,969c3d1d,96a6d2d5,
  96c07813,96c3d2e8,9796249d,97b2cafa,9946c13a,99495e0a,99664dde,99ba99bb,9ae38b50,9b2d543d,
  9b55b039,9bc3220e,9bf09337,9c165f46,9cfdfada,9d23c464,9db40a59,9f272eea,9f4c5d94,9f8cf111,
  9f9fdf9f,9fb5935c,9fe3ea38,a0791af4,a0bf2847,a0f518bb,a12ba7ed,a143373e,a16ca656,a194f97e,
  a23375ae,a26ab1e2,a2786bf4,a29648a1,a3348312,a39080a9,a3e4c752,a3eaa166,a4014415,a408037d,
  a478d989,a48a6e95,a490d68a,a50822ae,a5314c5b,a5661ce7,a5a63311,a5b82d65,a5ec51e4,a66877b0,
  a6be748d,a6bf537c,a7382c10,a7ca924d,a8b0e5a5,a910f8f5,a9d86ed0,aa465829,aab0e536,ab07d3fd,
  abf17f85,ac706761,ac954e62,acb7ce34,ad2313a8,ad33c563,ada6af4c,ae2d08b5,ae736916,af813cfb,
  af9762fa,afc3a00f,aff351fa,b0db5140,b124ccee,b165fb82,b1fe8d99,b2136f7e,b22078bc,b278071f,
  b286fdc8,b289045d,b387ce35,b388b306,b42d3f59,b43bfd68,b490fc98,b4cb4603,b4e69c72,b4f00851,
  b53ad020,b552bf5b,b57f7b7f,b58c1c66,b5e623e5,b5f82948,b6a9659f,b788ee2e,b79fe147,b7c3e512,
  b817b97e,b8bb4fb9,b8e4bacc,b8f560e9,b8f8e920,badad538,bb1c6260,bc005747,bc153b0e,bc6addd0,
  bccc8b17,bd423d20,bd7804f2,bece0a40,bf0ddf52,bf3b1e8e,bfc74850,bfd3ade3,bfd68937,bfedae6d,
  c0457987,c0563011,c0746edd,c07dcf00,c1549074,c19a5309,c1ceafb1,c25d0c2a,c265889f,c2ed43cc,
  c32123e7,c341aacf,c393f8d5,c409af56,c4400881,c470d195,c4b69d03,c4b7aa1d,c5815c67,c5914f9c,
  c5ff7b8d,c63b092c,c6bd91fb,c8699792,c8a603f0,c8e415b2,c8fab780,c99e18d7,ca5787fc,ca863633,
  cac48b61,cafd77e2,cc1beb88,ccb88fc0,cd18f1ff,ce5c7e8b,ce6b2824,cee584f3,cf023ca9,cf152ac8,
  cf19e64f,cf551507,cfe2c12c,d0419849,d0e8f4d4,d1167a08,d144ea88,d1a26e47,d2042f4e,d23fb631,
  d3427b05,d379baeb,d3dd4865,d4b66540,d505cee2,d520de24,d569adba,d569e83d,d578e137,d59c6aaa,
  d5ab2d78,d5e32e5f,d6b436a9,d771634c,d798a575,d7b603c3,d8a4a934,d92f2859,d961bcb3,d9a77ea6,
  d9c8fbd8,d9d4ca0f,daa3446b,db0539f7,db416772,dbdd3a4f,dc224e55,dd3ab157,de2023d7,df5603d3,
  df9a9fd3,e00b1693,e05035dd,e087adec,e16d206a,e1d52dde,e1d95a40,e1f3c2a3,e24278e4,e25751b7,
  e2bec895,e333da90,e37b37e2,e3890655,e3c94f9c,e4024c39,e48f0ff7,e4af0561,e50823b0,e6609a93,
  e6878159,e6adad5b,e6ee6a21,e7042c6c,e71437e5,e74ee7bb,e75461ad,e7564274,e7877cae,e8e7438b,
  e8f24e5a,e91acd6e,e978e062,ea0531a8,ea90833f,eaa96eb8,eaac4182,eaf7ac7e,eafc7602,eb0c6908,
  ebc2cb8f,ed17a4ef,ed263687,ede90819,ee1d6fc6,ee264d45,ee8150e1,eedd4736,ef184e08,ef55044e,
  efac9412,f031c5ab,f063b968,f0b7e376,f2bf8c97,f30dfe94,f42d7b55,f452dee7,f48b62e5,f4afac13,
  f4d7568b,f52e9930,f5c27d77,f6287fec,f64a4834,f6979766,f7922a6d,f7926f82,f7c29c8d,f7c630f0,
  f8405b11,f883a6c4,f95eef95,f9ac3df4,fa784bb4,fc01dbe6,fd0ea33e,fd3970f1,fd6af826,fdb9ecff,
  fe5d23ba,ff4c4224,ff8899ad,ff98329e
}');

DROP FUNCTION compute_item_digest;
