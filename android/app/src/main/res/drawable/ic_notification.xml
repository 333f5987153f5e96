<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="70"
    android:viewportHeight="70">
    <group android:translateX="3" android:translateY="3">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M0,32a32,32 0,1 0,64 0a32,32 0,1 0,-64 0zM21,14L32,52L15,30l5,-4l-5,-4zM43,14L32,52l17,-22l-5,-4l5,-4zM40,31a2,2 0,1 0,4 0a2,2 0,1 0,-4 0z" />
    </group>
</vector>
