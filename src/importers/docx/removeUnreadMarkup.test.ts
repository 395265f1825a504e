import { removeUnreadMarkup } from "./removeUnreadMarkup";

it.each([
  ['<w:r w:rsidR="1"><w:rPr><w:sz w:val="2"/><w:noProof/></w:rPr>', "<w:r>"],
  ['<w:rPr><w:b/><w:lang w:val="en"/></w:rPr>', "<w:rPr><w:b/></w:rPr>"],
  ['<w:t xml:space="preserve">a xml:space="preserve"</w:t>', '<w:t>a xml:space="preserve"</w:t>'],
])("reduces %s", (xml, expectedXml) => {
  expect(removeUnreadMarkup(xml)).toBe(expectedXml);
});

it.each(['<w:p w:rsidR="1"/>', '<w:pStyle w:val="a"/>', '<w:t xml:space="pre', '<w:lang w:val="e'])(
  "keeps %s",
  (xml) => {
    expect(removeUnreadMarkup(xml)).toBe(xml);
  },
);
