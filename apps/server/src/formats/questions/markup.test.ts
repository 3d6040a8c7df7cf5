import { expect, test } from "vitest";
import { readable } from "./markup";
import { readQuestionBank } from "./readQuestionBank";

test.each([
  ["<p>One\ntwo</p><p>Three<br>four&nbsp;&amp; five</p>", "One two\n\nThree\nfour & five"],
  ["<ul><li>Heat<li>Fuel</ul><ol><li>Go</li></ol>", "• Heat\n• Fuel\n\n 1. Go"],
  ["10<sup>-2</sup> CO<sub>2</sub> e<sup>ix</sup>", "10⁻² CO₂ e^(ix)"],
  ['See <a href="https://example.com/plan">the plan</a>', "See the plan (https://example.com/plan)"],
  ["<table><tr><th>A</th><th>B</th></tr><tr><td>1</td><td>2</td></tr></table>", "A | B\n1 | 2"],
  ["<p>Run:</p><pre>if x:\n    go()</pre>", "Run:\n\nif x:\n    go()"],
  ["<p>Is a<b, and List<String> a type?</p><!-- draft -->", "Is a<b, and List<String> a type?"],
  ["<p>The &lt;b&gt; tag</p>", "The <b> tag"],
  ["<p>if x:<br>&nbsp; &nbsp; go()<br>&nbsp;stop( &nbsp;)</p><p>&nbsp;</p>", "if x:\n    go()\nstop( )"],
  ["<table><caption>Sizes</caption><tr><td><p>A</p></td><td><p>B</p></td></tr></table>", "Sizes\nA | B"],
  ["Needs:<ul><li>Heat<li>Fuel</ul>", "Needs:\n• Heat\n• Fuel"],
  ['Steps:<ol style="list-style-type: lower-alpha"><li>Go</li></ol>', "Steps:\n a. Go"],
  ['<p><img alt="a > b" src="sign.png">Why?</p>', "Why?"],
  ['<span class="multilang" lang="en">Go</span><span class="multilang" lang="fr">Va</span>', "Go\nVa"],
])("the HTML %j reads %j", (source, text) => {
  expect(readable({ source, format: "html" }).text).toBe(text);
});

test.each([
  "<html>",
  "What does the <br> tag do?",
  "Is <b> the same as <strong>?",
  "<html><body></body></html>",
  "x < y & y > z",
  "AT&T and ?a=1&copy=2",
  "#include <stdio.h>\n  int main();",
  "<img>",
])("%j only looks like markup, and stays as typed", (source) => {
  expect(readable({ source, format: "auto" }).text).toBe(source);
});

test.each([
  ["One <b>two</b>\nThree", "One two\nThree"],
  ["One\nTwo<br>\nThree\n<ul>\n<li>Four</li>\n</ul>", "One\nTwo\nThree\n• Four"],
])("the typed line breaks of %j stay beside its HTML", (source, text) => {
  expect(readable({ source, format: "auto" }).text).toBe(text);
});

test.each([
  ["Is **`<b>x</b>`** or `&amp;` 2*3*4?", "Is <b>x</b> or &amp; 2*3*4?"],
  ["What shows?\n```html\n<p>\n  <b>**x**</b>\n</p>\n```\nSay.", "What shows?\n\n<p>\n  <b>**x**</b>\n</p>\n\nSay."],
])("code in the Markdown %j stays as typed", (source, text) => {
  expect(readable({ source, format: "markdown" }).text).toBe(text);
});

test("options that differ only in their markup are what the question asks about", async () => {
  const { questions } = await readQuestionBank(Buffer.from("Bold? {=<b>x</b> ~<i>x</i> ~<br>}"), "bank.gift");
  expect(questions).toMatchObject([{ options: ["<b>x</b>", "<i>x</i>", "<br>"] }]);
});
