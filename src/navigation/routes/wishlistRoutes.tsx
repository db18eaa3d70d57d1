import { FindSimilarScreen } from '@/screens/marketplace/FindSimilarScreen';
import { WishlistItemEditorScreen } from '@/screens/wishlist/WishlistItemEditorScreen';

import { EDITOR_OPTIONS, Stack } from '../Stack';

export const wishlistRoutes = (
  <>
    <Stack.Screen
      name="WishlistItemEditor"
      getComponent={() => WishlistItemEditorScreen}
      options={EDITOR_OPTIONS}
    />
    <Stack.Screen name="FindSimilar" getComponent={() => FindSimilarScreen} />
  </>
);
