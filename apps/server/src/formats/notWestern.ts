/**
 * What Western European text does not hold, and text in another code page soon does when read as Windows-1252.
 * A name is printed on certificates, which are made once, so a file with one of these is refused.
 */
export const NOT_WESTERN = [
  // Other scripts come out as stray signs, or as words made of accented letters.
  /[\x80-\x9f\uFFFD¤¦¨¯¸ƒˆ˜Ÿ]|[¡-ÿŒ-Ÿ]{4}|(?<![\p{L}’'])[À-ÿ][¡-ÿ]+(?!\p{L})|[‘“”™‹Œ]Ž/u,
  // A sign where a letter belongs: £ukasz, Pawe³, Mu–oz.
  /\p{L}[¡-©«¬±-³µ¶¹¼-¿÷‚„†‡‰‹•]\p{L}|[£¥¼†]\p{Ll}{2}|\p{Ll}{3}[³¹¾¿‡]|[aeiu]–[aio][sz]?\b|\p{Ll}(—n|[^u]’a)\b|\p{Ll}™\p{Ll}|a‘l/u,
  // A Mac's accents, and UTF-8 with a stray byte: JosŽ, MŸller, Kšhler, JosÃ©.
  /\p{Ll}[À-ÖØ-ÞŠŽŸŒ]|\p{Lu}[ŠŽŸ]\p{Ll}|[BbDdFfGgHhKMmTtWw]š|\b(?:[LR]|[BFGKT]r)š|Ã[¡-¿]/u,
  // Icelandic, or Turkish (Yýlmaz for Yılmaz): the bytes are the same.
  /[ýþðÝÞÐ]/u,
  // Central European and Baltic letters, where no Western language puts their doubles: Dvoøák, Kuèera, Erdõs.
  /[ìù]\p{L}|è[aeiouáík]|ø[íáé]|[áíú]ø|i[èæ](?!\p{L})|[jz]ê|ê[bdgk]|õ(?!e)|(?<!je)û[cnsz]|œ(?![ui])/iu,
  /ñ[bcdkszš]|eï(?!\p{L})|[rt]î|(?<![ad])î[dn]|(?<!\p{L})ç[nrv]|òá/iu,
  // Romanian, where Portuguese has no ã: Cãlin, Petricã.
  /\p{L}ã(?:[^\P{L}eiosz]|zv)|icã(?!\p{L})/iu,
];
