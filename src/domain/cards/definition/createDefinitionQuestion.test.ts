import { createDefinitionQuestion } from "./createDefinitionQuestion";

it.each([
  ["Osmosis is the movement of water.", "What is osmosis?", "The movement of water."],
  [
    "Enzymes are proteins that speed up reactions.",
    "What are enzymes?",
    "Proteins that speed up reactions.",
  ],
  ["Serfs were farmers bound to the land.", "What were serfs?", "Farmers bound to the land."],
  ["The Stamp Act was a tax on paper.", "What was the Stamp Act?", "A tax on paper."],
  ["Prejudice can be defined as a hostile attitude.", "What is prejudice?", "A hostile attitude."],
  ["Inflation refers to a rise in prices.", "What is inflation?", "A rise in prices."],
  ["Price floors keep prices high.", "What are price floors?", "They keep prices high."],
  ["A barometer measures air pressure.", "What is a barometer?", "It measures air pressure."],
  ["tariff: a tax on imports", "What is tariff?", "A tax on imports."],
  ["A tax on imports is called a tariff.", "What is a tariff?", "A tax on imports."],
  [
    "When prices keep rising, it is called inflation.",
    "What is inflation?",
    "When prices keep rising.",
  ],
  ["This is called a tariff—a tax on imports.", "What is a tariff?", "A tax on imports."],
  [
    "Water follows the salt. This is called osmosis.",
    "What is osmosis?",
    "Water follows the salt.",
  ],
  ["The pH of a solution is its acidity.", "What is the pH (of a solution)?", "Its acidity."],
])("turns %j into a question and an answer", (text, question, answer) => {
  expect(createDefinitionQuestion(text)).toEqual({ question, answer });
});

/** Brackets mark the expected term. */
it.each([
  "In the context of trade, [dumping] means selling below cost.",
  "First described by Piaget, [object permanence] is knowing that hidden things exist.",
  "Recall that [a hypothesis] is a testable prediction.",
  "[Operant conditioning], by contrast, involves learning from consequences.",
  "[Deoxyribonucleic acid], or DNA, is the genetic material.",
  "[Gross domestic product (GDP)] is the value of all final goods.",
  "[Control measures] are steps that limit a disease.",
  "[Inflation] means prices are rising.",
  "[The law of demand] states that people buy less at higher prices.",
  "[Ribosomes] synthesize proteins.",
  "[Dependent variables] change in response to a treatment.",
  "[A subsidy] lowers costs for producers.",
  "A third approach, [behaviorism], focuses on actions.",
  "The term “[ecosystem]” describes a community and its environment.",
  "[Mitochondria] are often called the “powerhouses” of the cell.",
  "[Working memory] is a store that is sometimes called short-term memory.",
  "[for loop]: a statement that repeats its body",
  "These proteins, called [histones], package the DNA.",
  "The division of power is known as [checks and balances].",
  "The shortfall is known as [a budget deficit] and is covered by loans.",
  "Sociologists call this process [resocialization].",
  "Psychologists refer to this tendency as [the halo effect].",
  "We call the price at which the curves cross [the equilibrium price].",
  "Marx used the term [alienation] to describe a worker’s loss of control.",
  "Sociologists define [deviance] as a violation of norms.",
  "The second stage is [metaphase], in which the chromosomes line up.",
  "The money that a firm receives is its [total revenue].",
  "In [a command economy], the government decides what is made.",
  "In economics, [utility] measures satisfaction.",
  "Cells obtain energy through [glycolysis], the breakdown of glucose.",
  "He looked for [the engram]: the trace that a memory leaves.",
  "Savers can invest in [index funds], where their money follows a market.",
  "Heat can cause a lasting loss of shape, or [denaturation].",
  "Pressure is measured in terms of [pascals], a unit of force per area.",
  "Metals also have [ductility], the ability to be drawn into wire.",
  "[Insects] have a head, a thorax, and an abdomen.",
  "[The femur] is filled with marrow, which makes blood cells.",
  "[The liver] produces bile, a fluid that digests fat.",
  "Economists separate wants from [needs], which keep a person alive.",
  "The lower chambers, [the ventricles], are the stronger pumps.",
  "Instead, it consists of [hyphae], which are long threads.",
  "In the forum they built [a rostrum], a platform for speakers.",
  "The number of protons in an atom is its [atomic number].",
  "We call the distance from the centre of a circle to its edge its [radius].",
  "People who share a trait but never meet are considered [a category], or a class.",
  "[Skeletal or striated muscle] is tissue that moves bones.",
  "[A tendon], or sinew, attaches to bone.",
  "Freud called the urges, fears, and wishes that we hide [the unconscious].",
  "Keynes argued that [aggregate demand] is the driver of output.",
  "In wet climates, rock is worn by [hydrolysis], a reaction with water.",
  "Another idea is the concept of [cultural lag].",
  "Atoms bond to form [molecules], which are the units of a compound.",
  "There are two kinds; [explicit memory] is the kind that we recall consciously.",
])("finds the term of %j", (markedText) => {
  const { question } = createDefinitionQuestion(markedText.replace(/[[\]]/g, ""));
  const term = question.replace(/^What \w+ |\?$/g, "");
  expect(term.toLowerCase()).toBe(/\[(.*)\]/.exec(markedText)[1].toLowerCase());
});

it.each([
  ["DNA is the genetic material.", "What is DNA?"],
  ["Ohm’s law is a rule about current.", "What is Ohm’s law?"],
  ["Paris is the capital of France.", "What is Paris?"],
  ["Keynesian economics is a theory of demand.", "What is Keynesian economics?"],
  ["Vitamin D is a hormone precursor.", "What is vitamin D?"],
])("keeps the capital of a name only, in %j", (text, question) => {
  expect(createDefinitionQuestion(text).question).toBe(question);
});

it("leaves a revealing parenthesis out of the question", () => {
  const { question } = createDefinitionQuestion(
    "Autotrophs (“self-feeders”) are organisms that feed themselves.",
  );
  expect(question).toBe("What are autotrophs?");
});

it.each([
  "It costs the cell no energy.",
  "This is why leaves wilt.",
  "Why are cells so small?",
  "It has two parts: a head and a tail.",
  "It may arrive as heat, light, or sound.",
])("finds no term in %j", (text) => {
  expect(createDefinitionQuestion(text)).toBeNull();
});
