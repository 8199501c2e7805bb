import type { AnimalKind } from './species';

export interface ProfileIdeas {
  /** Questions to answer in a bio. */
  bioPrompts: readonly string[];
  habits: readonly string[];
  tricks: readonly string[];
}

const FOR_ANY_BIO = ['How did you two meet?', 'Where does the name come from?', 'What always makes you laugh?'];

const IDEAS: Record<AnimalKind, ProfileIdeas> = {
  dog: {
    bioPrompts: ['What does the perfect walk look like?', 'Which toy goes everywhere?'],
    habits: ['Steals socks', 'Waits by the door', 'Snores', 'Zoomies after a bath', 'Buries treats', 'Hogs the sofa'],
    tricks: ['Sit', 'Gives a paw', 'Fetch', 'Roll over', 'Comes when called', 'Plays dead'],
  },
  cat: {
    bioPrompts: ['Which spot in the house is theirs alone?', 'How do they ask for dinner?'],
    habits: ['Sits in boxes', 'Kneads blankets', 'Chatters at birds', 'Drinks from the tap', 'Naps on the keyboard'],
    tricks: ['High five', 'Comes when called', 'Opens doors', 'Fetch', 'Walks on a harness'],
  },
  smallMammal: {
    bioPrompts: ['Which snack brings them running?', 'What do they get up to after dark?'],
    habits: ['Hides snacks', 'Rearranges the bedding', 'Digs tunnels', 'Chews cardboard', 'Naps all afternoon'],
    tricks: ['Takes food by hand', 'Comes when called', 'Spins', 'Stands up for a treat', 'Runs a maze'],
  },
  horse: {
    bioPrompts: ['What is your favourite outing together?', 'Who is their best friend in the field?'],
    habits: ['Rolls in the mud', 'Searches pockets', 'Calls at feeding time', 'Dozes in the sun', 'Dunks the hay'],
    tricks: ['Takes a bow', 'Backs up', 'Lifts a hoof when asked', 'Opens gates', 'Touches a target'],
  },
  farm: {
    bioPrompts: ['What is their place in the herd?', 'What would they do for a treat?'],
    habits: ['First to the trough', 'Scratches on the fence', 'Follows me around', 'Climbs everything', 'Sunbathes'],
    tricks: ['Comes when called', 'Walks on a halter', 'Opens gates', 'Spins', 'Touches a target'],
  },
  bird: {
    bioPrompts: ['Which sound is their signature?', 'Where is their favourite perch?'],
    habits: ['Sings at sunrise', 'Bathes in the water dish', 'Shreds paper', 'Throws seeds', 'Naps on one foot'],
    tricks: ['Steps up', 'Whistles a tune', 'Flies to my hand', 'Waves', 'Says hello'],
  },
  poultry: {
    bioPrompts: ['Where do they stand in the pecking order?', 'What is the first stop of their morning?'],
    habits: ['Raids the vegetable patch', 'First out in the morning', 'Follows me around', 'Preens for hours'],
    tricks: ['Comes when called', 'Eats from my hand', 'Pecks a target', 'Goes to bed unasked'],
  },
  reptile: {
    bioPrompts: ['Where do they like to bask?', 'What surprises people when they meet?'],
    habits: ['Basks all morning', 'Burrows', 'Soaks in the water bowl', 'Watches the room', 'Hides before a shed'],
    tricks: ['Feeds from tongs', 'Follows a target', 'Climbs onto my hand', 'Knows feeding time'],
  },
  amphibian: {
    bioPrompts: ['Where is their favourite hiding place?', 'What happens at feeding time?'],
    habits: ['Comes out at dusk', 'Hides under leaves', 'Floats without moving', 'Stares through the glass'],
    tricks: ['Feeds from tongs', 'Catches food first time', 'Follows a finger', 'Comes to the feeding spot'],
  },
  fish: {
    bioPrompts: ['Which corner of the water is theirs?', 'How do they greet you?'],
    habits: ['Begs at the glass', 'Moves the gravel', 'Plays in the bubbles', 'Hides in the plants', 'Rests on a leaf'],
    tricks: ['Follows a finger', 'Swims through a hoop', 'Eats from my hand', 'Comes to the feeding ring'],
  },
  invertebrate: {
    bioPrompts: ['What do you see only by looking closely?', 'How have they arranged their home?'],
    habits: ['Comes out at night', 'Redecorates', 'Grooms after a meal', 'Stays still for hours', 'Digs'],
    tricks: ['Vanishes in plain sight', 'Climbs the glass', 'Finds food in seconds', 'Hangs upside down'],
  },
  other: {
    bioPrompts: ['What does a perfect day look like?', 'What surprises people when they meet?'],
    habits: ['Naps after meals', 'Greets me in the morning', 'Explores everything', 'Has a favourite spot'],
    tricks: ['Knows feeding time', 'Comes when called', 'Takes food by hand', 'Follows a target'],
  },
};

export function ideasFor(kind: AnimalKind): ProfileIdeas {
  const ideas = IDEAS[kind];
  return { ...ideas, bioPrompts: [...ideas.bioPrompts, ...FOR_ANY_BIO] };
}
