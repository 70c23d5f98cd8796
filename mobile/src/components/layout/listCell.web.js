// In a browser a late report of a size does no harm, so FlashList keeps its own cell.
export default undefined;
