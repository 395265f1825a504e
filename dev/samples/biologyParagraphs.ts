/** Sample prose. Each word is one whitespace-separated token, so word counts are exact. */
export const BIOLOGY_PARAGRAPHS = [
  "Every cell is wrapped in a thin, flexible boundary. The membrane decides what enters the cell and what leaves it. The model we use today was proposed by Singer and Nicolson in 1972.",
  "Osmosis is the movement of water across a membrane toward the side with more solute. It costs the cell no energy, and it explains why a wilted leaf stiffens again soon after you water the plant.",
  "Larger molecules need help. Proteins set into the membrane act as gates, and each one admits only a few kinds of passenger. Some gates simply open, while others spend energy to push their cargo uphill, from where it is scarce to where it is already crowded.",
  "Robert Hooke gave cells their name in 1665, after looking at a slice of cork through his microscope. What he saw were empty walls. Almost two centuries passed before biologists agreed that every plant and animal is built from such units, and that each of them is alive.",
  "Ribosomes are the small machines that assemble proteins from amino acids. A busy cell holds millions of them. Some float freely, and others sit on folded sheets of membrane near the nucleus, where their products are checked, labelled and packed for delivery.",
  "Mitochondria release the energy that is stored in food. They carry a little DNA of their own, which is one reason to think that their ancestors were free-living bacteria. Muscle cells, which work hard, are packed with them.",
  "Why are cells so small? As a cell grows, its volume rises faster than its surface. Past a certain size, the surface can no longer let in enough food or let out enough waste, so the cell must divide, flatten or fold.",
  "The process that divides one nucleus into two is called mitosis. Before it begins, the cell copies every chromosome. Fine threads then pull the copies apart, and the membrane pinches inward until two cells lie side by side, each with a full set of instructions.",
] as const;
