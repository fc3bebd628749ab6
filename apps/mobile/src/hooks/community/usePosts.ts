import type { Page, Post, PostComment } from "@lapwing/core";
import { useMutation, useQueryClient, type InfiniteData } from "@tanstack/react-query";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";
import type { PostDraft } from "../../services/community/community.service";
import { usePagedQuery, type PagedQuery } from "../api/usePagedQuery";
import { showErrorToast } from "../feedback";
import { useAction, type Action } from "../useAction";

const FEED_KEY = queryKeys.route("listPosts");
const POST_KEY = queryKeys.route("getPost");

export function useFeed(): PagedQuery<Post> {
    const { api } = useServices();
    return usePagedQuery(FEED_KEY, (cursor) => api.call("listPosts", { query: { cursor } }));
}

export function useComments(postId: string): PagedQuery<PostComment> {
    const { api } = useServices();
    return usePagedQuery(queryKeys.route("listComments", postId), (cursor) =>
        api.call("listComments", { params: { id: postId }, query: { cursor } }),
    );
}

export function usePublishPost(onSuccess: () => void): Action<PostDraft> {
    const { community } = useServices();
    return useAction((draft: PostDraft) => community.publishPost(draft), {
        invalidates: ["listPosts"],
        isErrorHandled: true,
        onSuccess,
    });
}

/** Shows the change at once, and takes it back when the request fails. */
export function useToggleLike(): Action<Post, unknown> {
    const { api } = useServices();
    const queryClient = useQueryClient();

    const writeCachedPost = (post: Post): void => {
        const replacePost = (cachedPost: Post): Post => (cachedPost.id === post.id ? post : cachedPost);
        queryClient.setQueriesData<Post>({ queryKey: POST_KEY }, (data) => data && replacePost(data));
        queryClient.setQueriesData<InfiniteData<Page<Post>>>(
            { queryKey: FEED_KEY },
            (feed) =>
                feed && { ...feed, pages: feed.pages.map((page) => ({ ...page, items: page.items.map(replacePost) })) },
        );
    };
    return useMutation({
        // Requests of one scope run in order, so the last of several quick taps decides.
        scope: { id: "setPostLike" },
        mutationFn: ({ id, isLiked }: Post) => api.call("setPostLike", { params: { id }, body: { isLiked: !isLiked } }),
        async onMutate(post) {
            // A response that is already on its way would overwrite the change.
            await Promise.all([POST_KEY, FEED_KEY].map((queryKey) => queryClient.cancelQueries({ queryKey })));
            writeCachedPost({ ...post, isLiked: !post.isLiked, likeCount: post.likeCount + (post.isLiked ? -1 : 1) });
        },
        onError(error, post) {
            writeCachedPost(post);
            showErrorToast(error);
        },
    });
}
