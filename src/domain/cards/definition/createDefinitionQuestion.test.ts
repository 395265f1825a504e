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
  ["A wave’s amplitude is its height.", "What is the amplitude (of a wave)?", "Its height."],
  ["The basic unit of sound is the phoneme.", "What is the phoneme?", "The basic unit of sound."],
  ["Geologists use the term drift to describe moving land.", "What is drift?", "Moving land."],
  ["Sailors define a knot as one mile an hour.", "What is a knot?", "One mile an hour."],
  ["One kind of cloud is cirrus, which is a wisp of ice.", "What is cirrus?", "A wisp of ice."],
  ["The second is hail, which falls in storms.", "What is hail?", "It falls in storms."],
  ["Loam is made of sand and clay.", "What is loam?", "It is made of sand and clay."],
  [
    "Dusk is the last light and ends the day.",
    "What is dusk?",
    "It is the last light and ends the day.",
  ],
  [
    "Judging by looks is called the “halo” effect.",
    "What is the halo effect?",
    "Judging by looks.",
  ],
  ["Tools and machines are known as capital.", "What is capital?", "Tools and machines."],
  ["A rock called tuff—a bed of ash—covers the plain.", "What is tuff?", "A bed of ash."],
  [
    "If air cools below its dew point, this state is called saturation.",
    "What is saturation?",
    "If air cools below its dew point.",
  ],
  [
    "Rock crumbles, and the debris is called scree.",
    "What is scree?",
    "Rock crumbles, and the debris is called scree.",
  ],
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
  "The liver produces [bile], a fluid that digests fat.",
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
  "The speed needed to leave a planet is called its [escape velocity].",
  "Limits on what landlords charge are known as [rent controls] in most cities.",
  "Proteins that carry ions are called [transport proteins] and use energy.",
  "In contrast with the older rocks, [a dike] cuts across the layers.",
  "A turn toward the midline is called [medial (internal) rotation].",
  "The main danger is [liquefaction]: the softening of wet ground.",
  "[Sleet] (often called ice pellets) occurs when rain freezes in the air.",
  "Rocks called [erratics] are boulders that ice has moved.",
  "Small channels called [rills] drain water from a slope.",
  "Known as [primogeniture], this custom favoured the eldest son.",
  "In [primogeniture] the eldest son inherits the land.",
  "In geology [a fault] is a break in rock.",
  "In contrast to a republic, [a monarchy] keeps power in one family.",
  "[The Second Amendment] protects a right to arms.",
  "[An abstract] briefly describes the method and results of a study.",
  "[A firefly] is a beetle that makes its own light.",
  "[Sleet] (also known as ice pellets) coats the roads.",
  "[Alkali metals] such as sodium are elements with one outer electron.",
  "[Price controls] prevent sudden rises.",
  "The loss of water through leaves, or [transpiration], cools a plant.",
  "Plants shed leaves by making a weak layer, or [abscission zone], at each stalk.",
  "The sun and all that orbits it make up [the solar system].",
  "Rocks that cool from a melt are classified as [igneous].",
  "Rulers can impose [tolls], fees that travellers pay.",
  "The king relied on [sheriffs], officials who collected his taxes.",
  "Critics warned of the rise of “[robber barons],” the owners of the railways.",
  "Some lakes form by losing [river meanders], the loops of an old channel.",
  "To cross the gorge, climbers may rig [a zip line], or a sloping cable that carries a pulley.",
  "[The spine] of your notebook holds the pages together.",
  "[The thermostat] sets low limits for the boiler.",
  "Sailors refer to this as [tacking].",
  "More precisely, [a ridge] is a long crest.",
  "[The Salt Act] taxed every barrel of fish.",
  "[The cerebellum] is responsible for balance.",
  "[The Five Pillars] are the duties of a believer.",
  "[Free Soil] was a movement whose leader opposed slavery.",
  "[goal]: a result that one aims for",
  "[Episodic memory] stores events that he or she has lived through.",
  "[Polymers] are very long molecules.",
  "[Humus] is material that plants leave behind.",
  "So [a league] was formed—a union of trading towns.",
  "- [A fjord] is a flooded valley.",
  "Definition: [A fjord] is a flooded valley.",
  "She then shows [dyspnea] (a shortness of breath).",
  "While [a strait] is a narrow channel, most seas are wide.",
  "[Peace, Land, and Bread]: a slogan of 1917",
  "There are two kinds; [explicit memory] is the kind that we recall consciously.",
])("finds the term of %j", (markedText) => {
  const { question } = createDefinitionQuestion(markedText.replace(/[[\]]/g, ""));
  const term = question.replace(/^What \w+ |(?: \(of [^)]*\))?\?$/g, "");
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
  "Darwin believed in slow change.",
  "It has two parts: a head and a tail.",
  "It may arrive as heat, light, or sound.",
])("finds no term in %j", (text) => {
  expect(createDefinitionQuestion(text)).toBeNull();
});

it.each([
  ["a past event", "The rebels captured the harbour."],
  ["a past state", "The harbour was empty."],
  ["a dated statement", "In 1950, farms employ a third of all workers."],
  ["a conjecture", "The bridge might collapse."],
  ["a denial", "The bridge does not carry trains."],
  ["a particular case", "If the door opens, the alarm sends a signal."],
  ["the author's own story", "The garden takes all my time."],
  ["an evaluation", "Ticket prices are very high."],
  ["an adjective", "The weather on the far side of the island is dreadful."],
  ["a person described by occupation", "Mary Lane is a poet from Leeds."],
  ["a person with life dates", "Mary Lane (1801–1870) was the founder of a school."],
  ["a person with a title", "The botanist Lane describes the island."],
  ["an agent", "Continental drift was proposed by Alfred Wegener, a German explorer."],
  ["a person in an apposition", "The letter went to Mary Lane, the owner of the mill."],
  ["a verb before a colon", "There is one way to improve: practise daily."],
  ["a remark in parentheses", "They will print the guest list (unless you object)."],
  ["a subject that swallowed its verb", "Volunteers sent in two errors and a query."],
  ["a quantity", "300 ships are the core of the fleet."],
  ["a noun that points at the context", "The result is a thinner crust."],
  ["an ordinal without its noun", "The second is a matter of cost."],
  ["a caption", "Table 5: Rainfall by month."],
  ["a hint", "Hint: start with the smaller angle."],
  ["a noun that looks like a verb", "Coastal states signed first."],
  ["the last item of a subject", "Changes in heat, light, and wind can start a storm."],
])("finds no term in %s", (_, text) => {
  expect(createDefinitionQuestion(text)).toBeNull();
});

it("finds no term in a passage of several hundred words", () => {
  expect(createDefinitionQuestion("Osmosis is the movement of water. ".repeat(50))).toBeNull();
});
