import { fireEvent, screen } from "@testing-library/react-native";

import { loadStoredState, pressControl, renderApp } from "@/app/testing/renderApp";

import { getScenario } from "../../../dev/scenarios";

const openScenario = (name: string) => renderApp(getScenario(name));
const queryHeading = (name: string) => screen.queryByRole("heading", { name });

function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function startWithList(techniqueId: string, list: string) {
  await openScenario(`learn-${techniqueId}`);
  await pressControl("Use my own list");
  fillField("Your list", list);
  await pressControl("Start practising");
}

function recallItems(answers: string[]) {
  for (const answer of answers) {
    fillField("Your answer", answer);
    fireEvent(screen.getByLabelText("Your answer"), "submitEditing");
  }
}

describe("the Learn tab", () => {
  it("lists nine lessons with their evidence", async () => {
    await openScenario("learn");
    expect(screen.getAllByRole("button", { name: /, \w+ evidence$/ })).toHaveLength(9);
  });

  it("explains the ratings", async () => {
    await openScenario("learn");
    await pressControl(/What the ratings mean/);
    expect(screen.getByText("Large reviews of many studies agree.")).toBeOnTheScreen();
  });

  it("keeps the statement of what the app does not promise", async () => {
    await openScenario("learn");
    await pressControl("What Stillpage won’t promise");
    expect(screen.getByText("It won’t silence your inner voice")).toBeOnTheScreen();
  });

  it("opens the reading test again", async () => {
    await openScenario("learn-started");
    await pressControl(/Take the reading test again/);
    expect(queryHeading("Reading test")).toBeOnTheScreen();
  });

  it("shows the techniques only after the disclaimer", async () => {
    await openScenario("learn");
    await pressControl("Memory techniques", "radio");
    expect(queryHeading("For remembering, not understanding")).toBeOnTheScreen();
    expect(screen.queryByText("Pegwords")).not.toBeOnTheScreen();

    await pressControl("Show me the techniques");
    expect(screen.getAllByRole("button", { name: /evidence$/ })).toHaveLength(6);
  });
});

describe("a lesson", () => {
  it("is marked as read in the list and in storage", async () => {
    const { services } = await openScenario("learn-lesson");
    await pressControl("Next: Spread it out");
    await pressControl("Back");
    expect(screen.getAllByRole("button", { name: /, Read$/ })).toHaveLength(2);
    const { readLessonIds } = (await loadStoredState(services)).getLibrary();
    expect(readLessonIds).toEqual(["retrieval", "spacing"]);
  });

  it("shows its sources on request", async () => {
    await openScenario("learn-lesson");
    expect(screen.queryByText(/Roediger & Karpicke/)).not.toBeOnTheScreen();
    await pressControl("Sources");
    expect(screen.getByText(/Roediger & Karpicke/)).toBeOnTheScreen();
  });
});

describe("the user’s own list", () => {
  it.each([
    ["empty", "", /Type or paste your list first/],
    ["one item", "Rat", /at least 2 items/],
    ["over the item limit", "Rat\n".repeat(13), /That’s 13 items. Start with the first 12/],
    ["very long", "Rat\n".repeat(5000), /far too much for one practice/],
  ])("gets a message when it is %s", async (_, list, message) => {
    await startWithList("loci", list);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText("Your list")).toHaveDisplayValue(list);
  });

  it("is not lost without a question", async () => {
    await startWithList("loci", "Rat, Ox");
    await pressControl("Close");
    await pressControl("Keep writing");
    await pressControl("Change my list");
    expect(screen.getByLabelText("Your list")).toHaveDisplayValue("Rat, Ox");
  });
});

describe("a practice", () => {
  it("can be left without a question while nothing is typed", async () => {
    await openScenario("learn-story");
    await pressControl("Try it on a sample");
    await pressControl("Close");
    expect(queryHeading("Learn")).toBeOnTheScreen();
  });

  it("asks before it discards a story", async () => {
    await openScenario("learn-story");
    await pressControl("Try it on a sample");
    fillField("Your story", "A wheel");
    await pressControl("Close");
    expect(screen.getByText("What you typed will be lost.")).toBeOnTheScreen();
  });

  it("reminds the user of their picture for an item missed on the route", async () => {
    await startWithList("loci", "Rat, Ox");
    await pressControl("Fridge");
    fillField("What is it doing? (optional)", "Eating the cheese");
    await pressControl("Leave it there");
    await pressControl("Bed");
    await pressControl("Leave it there");
    await pressControl("Hide it and recall");
    expect(queryHeading("What did you leave in the fridge?")).toBeOnTheScreen();

    recallItems(["", "ox."]);
    expect(queryHeading("1 of 2 recalled")).toBeOnTheScreen();
    expect(screen.getByText("Your picture: Eating the cheese")).toBeOnTheScreen();
  });

  it("names the word that does not fit an acrostic", async () => {
    await startWithList("acronym", "Rat, Ox");
    fillField("Your sentence or word", "Red apples");
    await pressControl("Hide it and recall");
    expect(screen.getByText("“apples” should start with O, for “Ox”.")).toBeOnTheScreen();
  });

  it("hides the items during recall and keeps an answer when going back", async () => {
    await startWithList("acronym", "Rat, Ox");
    fillField("Your sentence or word", "Red onions");
    await pressControl("Hide it and recall");
    expect(screen.queryByText(/Rat|Ox/)).not.toBeOnTheScreen();

    recallItems(["Rabbit"]);
    await pressControl("Previous");
    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("Rabbit");
  });

  it("puts an ungrouped chunk back in the form", async () => {
    await startWithList("chunking", "Rib, Iris, Skull, Pupil");
    await pressControl("Rib", "checkbox");
    await pressControl("Skull", "checkbox");
    fillField("Name this group", "Bones");
    await pressControl("Make a group");
    await pressControl("Ungroup Bones");
    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
    expect(screen.getByLabelText("Name this group")).toHaveDisplayValue("Bones");
  });

  it("does not start recall until the story holds every item", async () => {
    await startWithList("story", "Rat, Ox");
    await pressControl("Add “Rat” to the story");
    await pressControl("Hide it and recall");
    expect(screen.getByText(/“Ox” comes next/)).toBeOnTheScreen();
  });

  it("asks again after a wrong rhyme", async () => {
    await startWithList("pegwords", "Rat, Ox");
    await pressControl("shoe");
    expect(screen.getByText(/“shoe” doesn’t rhyme with one/)).toBeOnTheScreen();
    await pressControl("bun");
    expect(queryHeading("What rhymes with two?")).toBeOnTheScreen();
  });

  it("reveals a faded word until the round is repeated", async () => {
    await openScenario("learn-fading");
    await pressControl("Try it on a sample");
    await pressControl("I said it. Fade more");
    await pressControl("Peek at word 2, which starts with o");
    expect(screen.getByText("object")).toBeOnTheScreen();
    await pressControl("Hide that word and try again");
    expect(screen.queryByText("object")).not.toBeOnTheScreen();
  });
});
