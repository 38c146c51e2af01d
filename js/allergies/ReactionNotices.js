import {Badge} from '../components/Badge';
import {Notice} from '../components/Notice';
import {listReactions} from '../domain/allergies';
import {strings} from '../strings';
import {describeReaction} from './describeReaction';

/**
 * Every reaction of a client, in a set or a patch test.
 *
 * @param {{records: import('../domain/allergies/clientHistory').History}} props
 */
export function ReactionNotices({records}) {
  return listReactions(records).map(reaction => {
    const summary = describeReaction(reaction);
    const textProps = reaction.details ? {title: summary, message: reaction.details} : {message: summary};
    return <Notice key={reaction.id} icon="alert" {...textProps} />;
  });
}

/** Marks a set that has `reactionDetails`. */
export function ReactionBadge() {
  return <Badge tone="allergy" icon="alert" label={strings.allergies.reacted} />;
}
