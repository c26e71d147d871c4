<!-- src/assets/logo.svg at 100 dp, on the 288 dp canvas of a splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="2.5"
        android:scaleY="2.5"
        android:translateX="94"
        android:translateY="94">
        <path
            android:fillColor="@color/brand"
            android:pathData="M11,0h18a11,11 0,0 1,11 11v18a11,11 0,0 1,-11 11H11A11,11 0,0 1,0 29V11A11,11 0,0 1,11 0z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M14.5,8h11a2.5,2.5 0,0 1,2.5 2.5V32l-8,-5.5 -8,5.5V10.5A2.5,2.5 0,0 1,14.5 8zM17.6,15a2.4,2.4 0,1 0,4.8 0a2.4,2.4 0,1 0,-4.8 0z" />
    </group>
</vector>
