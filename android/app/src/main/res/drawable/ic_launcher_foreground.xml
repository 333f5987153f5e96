<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="132"
    android:viewportHeight="132">
    <group android:translateX="34" android:translateY="34">
        <path
            android:fillColor="@color/accent"
            android:pathData="M0,32a32,32 0,1 0,64 0a32,32 0,1 0,-64 0z" />
        <path
            android:fillColor="@color/on_accent"
            android:pathData="M21,14L32,52L15,30l5,-4l-5,-4zM43,14L32,52l17,-22l-5,-4l5,-4z" />
        <path
            android:fillColor="@color/accent"
            android:pathData="M40,31a2,2 0,1 0,4 0a2,2 0,1 0,-4 0z" />
    </group>
</vector>
